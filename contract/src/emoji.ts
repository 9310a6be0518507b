import emojiRegex from 'emoji-regex';
import { z } from 'zod';

const EMOJI = emojiRegex();

/** How many emoji the text has, or 0 if it has anything besides emoji and spaces. */
export function countOnlyEmoji(text: string): number {
  const isOnlyEmoji = text.replace(EMOJI, '').trim() === '';
  return isOnlyEmoji ? (text.match(EMOJI)?.length ?? 0) : 0;
}

// Unicode's rule (UTS #51): a character that is drawn as text by default takes U+FE0F, unless a
// skin tone follows it.
const NEEDS_SELECTOR = /(?!\p{Emoji_Presentation})\p{Emoji}(?!\p{Emoji_Modifier})/gu;

/** The fully qualified spelling, so that "❤" and "❤️" are the same reaction. */
export function qualifyEmoji(emoji: string): string {
  return emoji.replace(/\uFE0F/g, '').replace(NEEDS_SELECTOR, '$&\uFE0F');
}

export const emojiSchema = z
  .string('Choose one emoji.')
  .trim()
  .overwrite(qualifyEmoji)
  .refine((emoji) => countOnlyEmoji(emoji) === 1, 'Choose one emoji.');
