import { readUpTo } from '../../writes';
import type { Phone } from '../Phone';
import type { FreshFetch, Topic, Turn } from '../topic';

async function read({ phone, pick }: Turn): Promise<void> {
  const newest = pick(phone.conversations)?.lastMessage;
  if (newest) await phone.write(readUpTo(newest));
}

/** The server's marker has reached everything that was read. */
function verify(phone: Phone, { conversations }: FreshFetch): void {
  const reads = phone.accepted.filter((write) => write.kind === 'read');
  for (const { id, lastReadAt } of conversations) {
    const lost = reads.filter((write) => write.conversationId === id && write.readAt > lastReadAt);
    expect(lost).toEqual([]);
  }
}

export const reading: Topic = { actions: { reads: { weight: 5, run: read } }, verify };
