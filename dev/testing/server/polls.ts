import type { Message } from '@porchlight/contract';
import { bodyOf, type TestMember } from './TestMember';

export function vote(
  member: TestMember,
  { id }: Message,
  optionIndexes: number[],
): Promise<Message> {
  return bodyOf(member.put(`/messages/${id}/vote`, { optionIndexes }));
}

export function closePoll(member: TestMember, { id }: Message): Promise<Message> {
  return bodyOf(member.post(`/messages/${id}/close-poll`));
}
