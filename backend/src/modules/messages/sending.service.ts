import {
  isReadOnly,
  messageKindOf,
  searchTextOf,
  type Attachment,
  type Message,
  type NewMessage,
} from '@porchlight/contract';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Draft } from '../../writer/insertMessages';
import type { Write } from '../../writer/Write';
import { claimAttachments, requireUnclaimed } from '../attachments/messageAttachments';
import type { ConversationRecord } from '../conversations/ConversationDirectory';
import { requireWritable } from '../conversations/requireWritable';
import { createPoll } from '../polls/createPoll';
import type { Viewer } from '../sessions/sessions.service';
import { findMessage } from './loadMessages';

type Send = NewMessage & { conversationId: string; senderId: string };

interface Sent {
  message: Message;
  /** False when the sender had sent this id before. */
  isNew: boolean;
}

function toDraft(send: Send, attachments: Attachment[]): Draft {
  const { id, conversationId, senderId, body, replyToId, poll } = send;
  const kind = messageKindOf(poll, attachments);
  const searchText = searchTextOf({ body, attachments, poll });
  return { id, conversationId, senderId, kind, body, searchText, replyToId };
}

/** Text that needs nothing checked or stored besides itself. */
function isPlain(send: Send, conversation: ConversationRecord): boolean {
  const isTextAlone = !send.replyToId && !send.poll && send.attachmentIds.length === 0;
  return isTextAlone && !isReadOnly(conversation) && conversation.hiddenFromIds.length === 0;
}

async function requireQuotable(write: Write, { replyToId, conversationId }: Send): Promise<void> {
  if (replyToId === null) return;
  const quoted = await findMessage(write.transaction, replyToId);
  if (quoted?.conversationId === conversationId) return;
  throw new Refusal('invalid', 'You can only reply to a message in this conversation.', {
    field: 'replyToId',
  });
}

export class SendingService {
  constructor(
    private readonly needs: Needs<'clock' | 'conversationDirectory' | 'dms' | 'writer'>,
  ) {}

  /** The phone chooses the id, so sending again is safe: it answers with the stored message. */
  async send({ userId }: Viewer, conversationId: string, wanted: NewMessage): Promise<Sent> {
    const { conversationDirectory, writer } = this.needs;
    const send = { conversationId, senderId: userId, ...wanted };
    if (isPlain(send, conversationDirectory.seenBy(userId, conversationId))) {
      const message = await writer.send(toDraft(send, []));
      if (message) return { message, isNew: true };
    }

    return writer.transact(async (write) => {
      const earlier = await findMessage(write.transaction, send.id);
      if (!earlier) return { message: await this.create(write, send), isNew: true };
      if (earlier.senderId === userId) return { message: earlier, isNew: false };
      throw new Refusal('taken', 'Another message already has that id.', { field: 'id' });
    });
  }

  private async create(write: Write, send: Send): Promise<Message> {
    const { clock, conversationDirectory, dms } = this.needs;
    const conversation = conversationDirectory.seenBy(send.senderId, send.conversationId);
    requireWritable(conversation);
    await requireQuotable(write, send);
    const attachments = await requireUnclaimed(write, send.senderId, send.attachmentIds);

    if (conversation.hiddenFromIds.length > 0) await dms.reveal(write, conversation.id);
    return write.createMessage(toDraft(send, attachments), async (message) => {
      await claimAttachments(write, message, send.attachmentIds);
      if (send.poll) await createPoll(write, message.id, send.poll, clock.now());
    });
  }
}
