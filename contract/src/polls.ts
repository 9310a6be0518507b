import { z } from 'zod';
import { lineSchema, timeSchema, visibleText } from './values';

export const POLL_LIMITS = {
  question: { min: 1, max: 200 },
  option: { min: 1, max: 100 },
  options: { min: 2, max: 10 },
} as const;

interface Vote {
  userId: string;
  optionIndexes: number[];
}

export interface Poll {
  question: string;
  options: string[];
  multi: boolean;
  closesAt: string | null;
  closed: boolean;
  votes: Vote[];
}

function flagRepeatedOptions(options: string[], context: z.RefinementCtx): void {
  const folded = options.map((option) => visibleText(option).normalize().toLowerCase());
  folded.forEach((option, index) => {
    if (option !== '' && folded.indexOf(option) < index) {
      context.addIssue({ code: 'custom', path: [index], message: 'This option is there already.' });
    }
  });
}

export const newPollSchema = z.object({
  question: lineSchema('a question', POLL_LIMITS.question),
  options: z
    .array(lineSchema('an option', POLL_LIMITS.option))
    .min(POLL_LIMITS.options.min, `Give at least ${POLL_LIMITS.options.min} options.`)
    .max(POLL_LIMITS.options.max, `Give at most ${POLL_LIMITS.options.max} options.`)
    .superRefine(flagRepeatedOptions),
  multi: z.boolean(),
  closesAt: timeSchema.nullable().default(null),
});
export type NewPoll = z.infer<typeof newPollSchema>;

export const NO_SUCH_OPTION = 'The poll has no such option.';

/** Options are counted from 0. They come out in order, each once. */
export const voteSchema = z.object({
  optionIndexes: z
    .array(z.int(NO_SUCH_OPTION).min(0, NO_SUCH_OPTION), 'Give the chosen options as a list.')
    .max(POLL_LIMITS.options.max, `Choose at most ${POLL_LIMITS.options.max} options.`)
    .transform((indexes) => [...new Set(indexes)].sort((first, second) => first - second)),
});

export function isPastClosingTime({ closesAt }: Pick<Poll, 'closesAt'>, now: number): boolean {
  return closesAt !== null && Date.parse(closesAt) <= now;
}

/** Its author may close a poll, and so may a host in a room. */
export function mayClosePoll(who: {
  isAuthor: boolean;
  isHost: boolean;
  isInRoom: boolean;
}): boolean {
  return who.isAuthor || (who.isHost && who.isInRoom);
}

/** Empty if the member has not voted. */
export function choicesOf({ votes }: Pick<Poll, 'votes'>, userId: string): number[] {
  return votes.find((vote) => vote.userId === userId)?.optionIndexes ?? [];
}

export function votersFor({ votes }: Pick<Poll, 'votes'>, optionIndex: number): string[] {
  return votes
    .filter((vote) => vote.optionIndexes.includes(optionIndex))
    .map((vote) => vote.userId);
}

/** Votes ÷ voters, rounded half up. With several choices, the options add up to over 100. */
export function percentFor(poll: Pick<Poll, 'votes'>, optionIndex: number): number {
  const voters = poll.votes.length;
  // Multiplying first keeps a half exact: 23 / 40 * 100 is a hair under 57.5.
  return voters === 0 ? 0 : Math.round((votersFor(poll, optionIndex).length * 100) / voters);
}
