import { choicesOf, type Poll } from '@porchlight/contract';

/** A tap on a chosen option takes it back. On another, it adds to the vote or replaces it. */
export function choicesAfterTap(poll: Poll, userId: string, tapped: number): number[] {
  const chosen = choicesOf(poll, userId);
  if (chosen.includes(tapped)) return chosen.filter((index) => index !== tapped);
  return poll.multi ? [...chosen, tapped].sort((first, second) => first - second) : [tapped];
}
