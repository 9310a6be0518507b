import { qualifyEmoji } from '@porchlight/contract';
import { withoutSkinTone, withSkinTone, type SkinTone } from './skinTones';

/** Phones that are a few years old draw anything newer as an empty box. */
const NEWEST_VERSION = 14;

export type Category =
  | 'smileys_emotion'
  | 'people_body'
  | 'animals_nature'
  | 'food_drink'
  | 'travel_places'
  | 'activities'
  | 'objects'
  | 'symbols'
  | 'flags';

export interface NamedEmoji {
  emoji: string;
  name: string;
}

export interface Section {
  title: Category | 'recent' | 'results';
  emojis: NamedEmoji[];
}

interface UnicodeEmoji extends NamedEmoji {
  emoji_version: string;
  skin_tone_support_unicode_version?: string;
}

interface UnicodeGroup {
  slug: Category;
  emojis: UnicodeEmoji[];
}

function isWidelyDrawn(version: string | undefined): boolean {
  return version !== undefined && Number(version) <= NEWEST_VERSION;
}

export function loadCatalog(tone: SkinTone): Section[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- 400 kB that can wait until a picker opens
  const groups = require('unicode-emoji-json/data-by-group.json') as UnicodeGroup[];
  return groups.map(({ slug, emojis }) => ({
    title: slug,
    emojis: emojis
      .filter((entry) => isWidelyDrawn(entry.emoji_version))
      .map(({ emoji, name, skin_tone_support_unicode_version: toneVersion }) => ({
        emoji: isWidelyDrawn(toneVersion) ? withSkinTone(emoji, tone) : emoji,
        name,
      })),
  }));
}

function plainForm(emoji: string): string {
  return qualifyEmoji(withoutSkinTone(emoji));
}

/** Each keeps its own skin tone. Those that the catalog lacks are left out. */
export function nameEach(catalog: Section[], emojis: string[]): NamedEmoji[] {
  const all = catalog.flatMap((section) => section.emojis);
  const names = new Map(all.map(({ emoji, name }) => [plainForm(emoji), name]));
  return emojis.flatMap((emoji) => {
    const name = names.get(plainForm(emoji));
    return name ? [{ emoji, name }] : [];
  });
}
