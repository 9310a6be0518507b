import { z } from 'zod';
import type { Attachment } from './attachments';
import { fold } from './folding';
import type { Message } from './messages';
import type { Poll } from './polls';
import { idSchema, storableTextSchema, textLength } from './values';

export const SEARCH_LIMITS = { query: { min: 2, max: 200 }, page: 30 } as const;

/** Newest first. */
export interface SearchPage {
  messages: Message[];
  hasMore: boolean;
}

interface Content {
  body: string;
  attachments: Pick<Attachment, 'fileName'>[];
  poll: Pick<Poll, 'question' | 'options'> | null;
}

/** What search looks through for one message. */
export function searchTextOf({ body, attachments, poll }: Content): string {
  const fileNames = attachments.map((attachment) => attachment.fileName);
  const pollTexts = poll ? [poll.question, ...poll.options] : [];
  return fold([body, ...fileNames, ...pollTexts].join(' '));
}

/** A message matches when its search text contains every one of these. */
export function searchWordsOf(query: string): string[] {
  // People put quotes around a phrase out of habit, and its message has none.
  const words = fold(query)
    .split(' ')
    .map((word) => word.replace(/^"|"$/g, '') || word);
  return [...new Set(words)].filter((word) => word !== '');
}

const { min, max } = SEARCH_LIMITS.query;

export function isLongEnoughToSearch(query: string): boolean {
  return textLength(query.trim()) >= min && searchWordsOf(query).length > 0;
}

export const searchQuerySchema = z.object({
  q: storableTextSchema
    .trim()
    .refine((query) => textLength(query) <= max, `Search for at most ${max} characters.`)
    .refine(isLongEnoughToSearch, `Search for at least ${min} characters.`),
  conversationId: idSchema.optional(),
  senderId: idSchema.optional(),
  hasAttachment: z.stringbool('This must be true or false.').optional(),
  before: idSchema.optional(),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;
