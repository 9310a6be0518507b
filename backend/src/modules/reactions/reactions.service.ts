import { hasRoomForReaction, LIMITS, type Message } from '@porchlight/contract';
import { and, eq } from 'drizzle-orm';
import { reactions } from '../../db/schema/messages';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';
import type { Viewer } from '../sessions/sessions.service';

const TOO_MANY = `A message holds at most ${LIMITS.reactionsPerMessage} different reactions.`;

/** Both calls set a state, so repeating one changes nothing and announces nothing. */
export class ReactionsService {
  constructor(private readonly needs: Needs<'messages' | 'writer'>) {}

  add(viewer: Viewer, messageId: string, emoji: string): Promise<Message> {
    return this.change(viewer, messageId, ({ transaction }, message) => {
      if (!hasRoomForReaction(message, emoji)) throw new Refusal('too_many_reactions', TOO_MANY);
      const reaction = { messageId, userId: viewer.userId, emoji };
      return transaction.insert(reactions).values(reaction).onConflictDoNothing().returning();
    });
  }

  remove(viewer: Viewer, messageId: string, emoji: string): Promise<Message> {
    const isThisOne = and(
      eq(reactions.messageId, messageId),
      eq(reactions.userId, viewer.userId),
      eq(reactions.emoji, emoji),
    );
    return this.change(viewer, messageId, ({ transaction }) =>
      transaction.delete(reactions).where(isThisOne).returning(),
    );
  }

  private change(
    viewer: Viewer,
    messageId: string,
    changeRows: (write: Write, message: Message) => Promise<unknown[]>,
  ): Promise<Message> {
    const { messages, writer } = this.needs;
    return writer.transact(async (write) => {
      const message = await messages.seenBy(viewer, messageId, write.transaction);
      messages.requireChangeable(viewer, message);
      const changedRows = await changeRows(write, message);
      return changedRows.length > 0 ? write.messageChanged('reaction', messageId) : message;
    });
  }
}
