import emojiData from 'unicode-emoji-json/data-by-emoji.json';
import { countOnlyEmoji, emojiSchema, qualifyEmoji } from './emoji';

const EVERY_EMOJI = Object.keys(emojiData);

test('every emoji is a reaction, as Unicode spells it', () => {
  expect(EVERY_EMOJI.map((emoji) => emojiSchema.safeParse(emoji).data)).toEqual(EVERY_EMOJI);
});

test('every emoji gets back the selectors that a keyboard left out', () => {
  const bare = EVERY_EMOJI.map((emoji) => emoji.replaceAll('\uFE0F', ''));

  expect(bare.map(qualifyEmoji)).toEqual(EVERY_EMOJI);
});

test('every emoji loses a selector that a keyboard added', () => {
  expect(EVERY_EMOJI.map((emoji) => qualifyEmoji(`${emoji}\uFE0F`))).toEqual(EVERY_EMOJI);
});

test('a skin tone takes the place of a selector', () => {
  expect(qualifyEmoji('\u26F9\uFE0F\u{1F3FE}\u200D\u2640')).toBe(
    '\u26F9\u{1F3FE}\u200D\u2640\uFE0F',
  );
});

test.each(['', '#', '7', 'a', '\uFE0F', '👍 👍', '👍!', '\u{1F1FA}', '\uD83D'])(
  '%j is not one emoji',
  (text) => {
    expect(emojiSchema.safeParse(text).success).toBe(false);
  },
);

test.each([
  ['👩‍👩‍👧', 1],
  ['🇯🇵 👍🏾\n❤️', 3],
  ['ok 👍', 0],
  ['123', 0],
  ['', 0],
])('%j counts as %d emoji and nothing else', (text, count) => {
  expect(countOnlyEmoji(text)).toBe(count);
});
