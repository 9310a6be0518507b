import { byLatestActivity, type Conversation } from '@porchlight/contract';
import type { Entry } from '../outbox';

/** An unsent message is newer than anything on the server, whatever the phone's clock says. */
export function sortByActivity(conversations: Conversation[], entries: Entry[]): Conversation[] {
  const sentTo = entries.filter(({ kind }) => kind === 'send').map((send) => send.conversationId);
  return [...conversations].sort(
    (first, second) =>
      sentTo.lastIndexOf(second.id) - sentTo.lastIndexOf(first.id) ||
      byLatestActivity(first, second),
  );
}
