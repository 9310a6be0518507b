import type { Message } from '@porchlight/contract';
import { eq } from 'drizzle-orm';
import { polls } from '../../db/schema/polls';
import type { Events } from '../../events';
import type { Write } from '../../writer/Write';

/** For a poll that this same write has found open, so that it is announced once. */
export async function closePoll(
  write: Write,
  events: Events,
  { messageId, closerId }: { messageId: string; closerId: string | null },
): Promise<Message> {
  await write.transaction.update(polls).set({ closed: true }).where(eq(polls.messageId, messageId));
  const message = await write.messageChanged('poll.closed', messageId);
  write.afterCommit(() => void events.emit('pollClosed', { message, closerId }));
  return message;
}
