import type { User } from '@porchlight/contract';
import { plainWords } from '../../../shared/utils/plainWords';

/** Those whose name or username has every word that was typed, whatever its case or accents. */
export function matchBuddies(buddies: User[], typed: string): User[] {
  const wanted = plainWords(typed);
  return buddies.filter(({ displayName, username }) => {
    const names = plainWords(`${displayName} ${username}`).join(' ');
    return wanted.every((word) => names.includes(word));
  });
}
