import { isPastClosingTime, type NewPoll } from '@porchlight/contract';
import { polls } from '../../db/schema/polls';
import { Refusal } from '../../errors';
import type { Write } from '../../writer/Write';

export async function createPoll(
  { transaction }: Write,
  messageId: string,
  poll: NewPoll,
  now: number,
): Promise<void> {
  if (isPastClosingTime(poll, now)) {
    throw new Refusal('invalid', "The poll's closing time has passed.", { field: 'poll.closesAt' });
  }
  await transaction.insert(polls).values({ messageId, ...poll });
}
