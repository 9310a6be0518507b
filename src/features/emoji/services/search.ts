import { emojiSchema } from '@porchlight/contract';
import { plainWords } from '../../../shared/utils/plainWords';
import { nameEach, type NamedEmoji, type Section } from './catalog';

/** Finds by the starts of a name's words, whole words first. A typed emoji finds itself. */
export function searchEmoji(catalog: Section[], query: string): NamedEmoji[] {
  const typed = emojiSchema.safeParse(query).data;
  if (typed) return [nameEach(catalog, [typed])[0] ?? { emoji: typed, name: typed }];

  const wanted = plainWords(query);
  const whole: NamedEmoji[] = [];
  const partial: NamedEmoji[] = [];
  for (const entry of catalog.flatMap((section) => section.emojis)) {
    const words = plainWords(entry.name);
    if (wanted.every((word) => words.includes(word))) whole.push(entry);
    else if (wanted.every((start) => words.some((word) => word.startsWith(start)))) {
      partial.push(entry);
    }
  }
  return [...whole, ...partial];
}
