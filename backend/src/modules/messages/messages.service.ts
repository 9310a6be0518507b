import {
  EMPTY_MESSAGE,
  isWithinEditWindow,
  searchTextOf,
  toTime,
  type Message,
} from '@porchlight/contract';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { attachments } from '../../db/schema/attachments';
import { messages, reactions } from '../../db/schema/messages';
import { polls } from '../../db/schema/polls';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';
import { releaseAttachments } from '../attachments/messageAttachments';
import { requireWritable } from '../conversations/requireWritable';
import type { Viewer } from '../sessions/sessions.service';
import { findMessage } from './loadMessages';

/** What is left of a deleted message. */
export const EMPTIED = { body: '', searchText: '', replyToId: null, editedAt: null, deleted: true };

function requireOwn({ userId }: Viewer, { senderId, kind }: Message): void {
  if (senderId === userId && kind !== 'system') return;
  throw new Refusal('forbidden', 'You can only change your own messages.');
}

function requireEditable(message: Message, body: string, now: number): void {
  if (message.poll) throw new Refusal('conflict', 'A poll cannot be edited.');
  if (body === '' && message.attachments.length === 0) {
    throw new Refusal('invalid', EMPTY_MESSAGE, { field: 'body' });
  }
  if (!isWithinEditWindow(message, now)) {
    throw new Refusal('too_late', 'A message can only be edited for 24 hours.');
  }
}

/** Finding, editing and deleting one message. */
export class MessagesService {
  constructor(
    private readonly needs: Needs<'clock' | 'conversationDirectory' | 'events' | 'writer'>,
  ) {}

  /** This message, if this member may see it. */
  async seenBy({ userId }: Viewer, messageId: string, queries: Queries): Promise<Message> {
    const message = await findMessage(queries, messageId);
    const maySee = message && this.needs.conversationDirectory.audienceOf(message.conversationId);
    if (message && maySee?.(userId)) return message;
    throw new Refusal('not_found', 'There is no such message.');
  }

  /** Refuses a deleted message, or one in a conversation that is read-only. */
  requireChangeable({ userId }: Viewer, message: Message): void {
    requireWritable(this.needs.conversationDirectory.seenBy(userId, message.conversationId));
    if (message.deleted) throw new Refusal('deleted', 'That message was deleted.');
  }

  edit(viewer: Viewer, messageId: string, body: string): Promise<Message> {
    return this.needs.writer.transact(async (write) => {
      const now = this.needs.clock.now();
      const message = await this.seenBy(viewer, messageId, write.transaction);
      requireOwn(viewer, message);
      // A repeat of an edit that has landed succeeds, even once a new edit would not.
      if (body === message.body && !message.deleted) return message;
      this.requireChangeable(viewer, message);
      requireEditable(message, body, now);

      await write.transaction
        .update(messages)
        .set({ body, searchText: searchTextOf({ ...message, body }), editedAt: toTime(now) })
        .where(eq(messages.id, messageId));
      return write.messageChanged('message.edited', messageId);
    });
  }

  async delete(viewer: Viewer, messageId: string): Promise<Message> {
    const { message, storageKeys } = await this.needs.writer.transact(async (write) => {
      const current = await this.seenBy(viewer, messageId, write.transaction);
      requireOwn(viewer, current);
      const storageKeys = await releaseAttachments(write, eq(attachments.messageId, messageId));
      const message = current.deleted ? current : await this.empty(write, messageId);
      return { message, storageKeys };
    });
    await this.needs.events.emit('filesReleased', { storageKeys });
    return message;
  }

  private async empty(write: Write, messageId: string): Promise<Message> {
    await write.transaction.delete(reactions).where(eq(reactions.messageId, messageId));
    await write.transaction.delete(polls).where(eq(polls.messageId, messageId));
    await write.transaction.update(messages).set(EMPTIED).where(eq(messages.id, messageId));
    return write.messageChanged('message.deleted', messageId);
  }
}
