import type { NewPoll, Poll } from '@porchlight/contract';

export const DINNER: NewPoll = {
  question: 'Pizza or tacos?',
  options: ['Pizza', 'Tacos', 'Salad'],
  multi: false,
  closesAt: null,
};

export function aPoll(fields: Partial<Poll> = {}): Poll {
  return { ...DINNER, closed: false, votes: [], ...fields };
}
