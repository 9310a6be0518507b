import { emojiSchema } from '@porchlight/contract';
import { plainWords } from '../../../shared/utils/plainWords';
import { nameEach, type NamedEmoji, type Section } from './catalog';

/** Unicode says "smiling" and "waving" where people type "smile" and "wave". */
function isSameWord(typed: string, word: string): boolean {
  return word === typed || word === `${typed.replace(/e$/, '')}ing`;
}

/** Finds by the starts of a name's words, whole words first. A typed emoji finds itself. */
export function searchEmoji(catalog: Section[], query: string): NamedEmoji[] {
  const emoji = emojiSchema.safeParse(query).data;
  if (emoji) return [nameEach(catalog, [emoji])[0] ?? { emoji, name: emoji }];

  const wanted = plainWords(query);
  const whole: NamedEmoji[] = [];
  const partial: NamedEmoji[] = [];
  for (const entry of catalog.flatMap((section) => section.emojis)) {
    const words = plainWords(entry.name);
    if (wanted.every((typed) => words.some((word) => isSameWord(typed, word)))) {
      whole.push(entry);
    } else if (wanted.every((typed) => words.some((word) => word.startsWith(typed)))) {
      partial.push(entry);
    }
  }
  return [...whole, ...partial];
}
