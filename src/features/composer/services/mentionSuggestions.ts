import { findMentions, type Mention, type User } from '@porchlight/contract';
import { compareNames } from '../../../shared/utils/compareNames';
import { plainWords } from '../../../shared/utils/plainWords';
import type { ConversationDetails } from '../../conversations';

/** The mention that the caret is in. Its `username` is what comes before the caret, if anything. */
export function mentionAt(text: string, caret: number): Mention | undefined {
  // A letter put at the caret makes a bare "@" count, by the same rule as in a sent message.
  const probe = `${text.slice(0, caret)}x${text.slice(caret)}`;
  const found = findMentions(probe).find(({ start, end }) => start < caret && caret < end);
  if (!found) return undefined;
  const { username, start, end } = found;
  return { username: username.slice(0, caret - start - 1), start, end: end - 1 };
}

function isCalled({ username, displayName }: User, start: string): boolean {
  return [username, ...plainWords(displayName)].some((word) => word.startsWith(start));
}

/** Those who can read the conversation and whose username or name starts this way. */
export function suggestMembers(
  members: User[],
  { kind, memberIds }: ConversationDetails,
  start: string,
): User[] {
  return members
    .filter(({ id, removed }) => !removed && (kind === 'room' || memberIds.includes(id)))
    .filter((member) => isCalled(member, start))
    .sort((first, second) => compareNames(first.displayName, second.displayName));
}

export function completeMention(
  text: string,
  { start, end }: Mention,
  username: string,
): { text: string; caret: number } {
  const before = `${text.slice(0, start)}@${username} `;
  return { text: before + text.slice(end).replace(/^ /, ''), caret: before.length };
}
