import { isReadOnly } from '@porchlight/contract';
import { Refusal } from '../../errors';
import type { ConversationRecord } from './ConversationDirectory';

export function requireWritable(conversation: ConversationRecord): void {
  if (!isReadOnly(conversation)) return;
  const reason = conversation.archived ? 'This room is archived.' : 'Nobody else is in this DM.';
  throw new Refusal('read_only', reason);
}
