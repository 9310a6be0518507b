import { z } from 'zod';
import { textSchema, timeSchema } from './values';

export const POLL_LIMITS = {
  question: { min: 1, max: 200 },
  option: { min: 1, max: 100 },
  options: { min: 2, max: 10 },
} as const;

export interface Vote {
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
  const folded = options.map((option) => option.normalize().toLowerCase());
  folded.forEach((option, index) => {
    if (option !== '' && folded.indexOf(option) < index) {
      context.addIssue({ code: 'custom', path: [index], message: 'This option is there already.' });
    }
  });
}

export const newPollSchema = z.object({
  question: textSchema('a question', POLL_LIMITS.question),
  options: z
    .array(textSchema('an option', POLL_LIMITS.option))
    .min(POLL_LIMITS.options.min, `Give at least ${POLL_LIMITS.options.min} options.`)
    .max(POLL_LIMITS.options.max, `Give at most ${POLL_LIMITS.options.max} options.`)
    .superRefine(flagRepeatedOptions),
  multi: z.boolean(),
  closesAt: timeSchema.nullable().default(null),
});
export type NewPoll = z.infer<typeof newPollSchema>;

export const voteSchema = z.object({
  optionIndexes: z.array(z.int().min(0)).max(POLL_LIMITS.options.max),
});
