import {
  choicesOf,
  isPastClosingTime,
  mayClosePoll,
  NO_SUCH_OPTION,
  type Message,
  type Poll,
} from '@porchlight/contract';
import { and, eq } from 'drizzle-orm';
import { votes } from '../../db/schema/polls';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';
import type { Viewer } from '../sessions/sessions.service';
import { closePoll } from './closePoll';

function pollOf({ deleted, poll }: Message): Poll {
  if (poll) return poll;
  if (deleted) throw new Refusal('deleted', 'That poll was deleted.');
  throw new Refusal('conflict', 'That message is not a poll.');
}

function requireOnOffer({ multi, options }: Poll, optionIndexes: number[]): void {
  const details = { field: 'optionIndexes' };
  if (optionIndexes.some((index) => index >= options.length)) {
    throw new Refusal('invalid', NO_SUCH_OPTION, details);
  }
  if (!multi && optionIndexes.length > 1) {
    throw new Refusal('invalid', 'This poll takes one choice.', details);
  }
}

async function storeVote({ transaction }: Write, vote: typeof votes.$inferInsert): Promise<void> {
  const isTheirs = and(eq(votes.messageId, vote.messageId), eq(votes.userId, vote.userId));
  await transaction.delete(votes).where(isTheirs);
  if (vote.optionIndexes.length > 0) await transaction.insert(votes).values(vote);
}

/** Both calls set a state, so repeating one changes nothing and announces nothing. */
export class PollsService {
  constructor(
    private readonly needs: Needs<
      'clock' | 'conversationDirectory' | 'events' | 'messages' | 'writer'
    >,
  ) {}

  vote(viewer: Viewer, messageId: string, optionIndexes: number[]): Promise<Message> {
    const { clock, messages, writer } = this.needs;
    return writer.transact(async (write) => {
      const message = await messages.seenBy(viewer, messageId, write.transaction);
      const poll = pollOf(message);
      const isRepeat = choicesOf(poll, viewer.userId).join() === optionIndexes.join();
      if (poll.closed || isPastClosingTime(poll, clock.now())) {
        // A phone that only lost its answer must not tell its member that the vote came too late.
        throw new Refusal(isRepeat ? 'already_counted' : 'poll_closed', 'The poll has closed.');
      }
      if (isRepeat) return message;
      messages.requireChangeable(viewer, message);
      requireOnOffer(poll, optionIndexes);
      await storeVote(write, { messageId, userId: viewer.userId, optionIndexes });
      return write.messageChanged('vote', messageId);
    });
  }

  close(viewer: Viewer, messageId: string): Promise<Message> {
    const { events, messages, writer } = this.needs;
    return writer.transact(async (write) => {
      const message = await messages.seenBy(viewer, messageId, write.transaction);
      const poll = pollOf(message);
      this.requireMayClose(viewer, message);
      if (poll.closed) return message;
      messages.requireChangeable(viewer, message);
      return closePoll(write, events, { messageId, closerId: viewer.userId });
    });
  }

  private requireMayClose({ userId, role }: Viewer, message: Message): void {
    const { kind } = this.needs.conversationDirectory.seenBy(userId, message.conversationId);
    const isAuthor = message.senderId === userId;
    if (mayClosePoll({ isAuthor, isHost: role === 'host', isInRoom: kind === 'room' })) return;
    throw new Refusal('forbidden', 'A poll is closed by its author, or by a host in a room.');
  }
}
