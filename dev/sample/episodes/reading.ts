import { bodyOf, type TestMember } from '../../testing/server';
import { episode, minutesAgo } from '../episode';

async function readEverything(member: TestMember): Promise<void> {
  for (const { id, lastMessage } of await member.conversations()) {
    if (!lastMessage) continue;
    await bodyOf(member.put(`/conversations/${id}/read`, { messageId: lastMessage.id }));
  }
}

/** Everyone caught up a little while ago, so only what came since is bold. */
export const readingEpisodes = [
  episode(minutesAgo(35), async ({ people }) => {
    await Promise.all(Object.values(people).map(readEverything));
  }),
];
