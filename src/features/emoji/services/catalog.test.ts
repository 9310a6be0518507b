import { emojiSchema } from '@porchlight/contract';
import { loadCatalog, nameEach } from './catalog';
import { searchEmoji } from './search';
import { SKIN_TONES, withSkinTone } from './skinTones';

const catalog = loadCatalog('none');
const search = (query: string) => searchEmoji(catalog, query).map(({ emoji }) => emoji);

it.each(SKIN_TONES)('offers only what the server stores as it is, with the tone %s', (tone) => {
  const all = loadCatalog(tone).flatMap((section) => section.emojis);
  expect(all.filter(({ emoji }) => emojiSchema.safeParse(emoji).data !== emoji)).toEqual([]);
});

it.each([
  ['👍', '👍🏽'],
  ['✌️', '✌🏽'],
  ['🏃‍♀️', '🏃🏽‍♀️'],
  ['🧑‍🤝‍🧑', '🧑🏽‍🤝‍🧑🏽'],
])('gives %s a skin tone', (emoji, toned) => {
  expect(withSkinTone(emoji, 'medium')).toBe(toned);
});

it('names a recent emoji whatever its skin tone', () => {
  expect(nameEach(catalog, ['✌🏿'])).toEqual([{ emoji: '✌🏿', name: 'victory hand' }]);
});

describe('search', () => {
  it.each([
    [' Up THUMB ', '👍'],
    ['pinata', '🪅'],
    [':pizza:', '🍕'],
    ['❤', '❤️'],
  ])('finds "%s"', (query, emoji) => {
    expect(search(query)).toEqual([emoji]);
  });

  it.each([
    ['smile', '😊'],
    ['wave', '👋'],
    ['dance', '💃'],
  ])('finds "%s" in a name that ends it with -ing', (query, emoji) => {
    expect(search(query)).toContain(emoji);
  });

  it('puts a whole word before a longer one', () => {
    const found = search('car');
    expect(found.indexOf('🚓')).toBeLessThan(found.indexOf('🥕'));
  });

  it('finds nothing for a word that names no emoji', () => {
    expect(search('porchlight')).toEqual([]);
  });
});
