import { aMessage } from '../../../../dev/testing/fixtures';
import { findLinks, isLargeEmoji, splitText } from './textParts';

const partsOf = (text: string) =>
  splitText(text).map(({ kind, start, end }) => [kind, text.slice(start, end)]);

it('cuts a text at its links and mentions, and loses none of it', () => {
  expect(partsOf('🌊 @Sam_k, see (https://example.org/a).\n<b>Hi</b>')).toEqual([
    ['plain', '🌊 '],
    ['mention', '@Sam_k'],
    ['plain', ', see ('],
    ['link', 'https://example.org/a'],
    ['plain', ').\n<b>Hi</b>'],
  ]);
});

it('sees no mention inside a link', () => {
  expect(partsOf('https://example.org/?by=@sam')).toEqual([
    ['link', 'https://example.org/?by=@sam'],
  ]);
});

it('opens a bare address over HTTPS', () => {
  expect(findLinks('example.org/lake')).toMatchObject([{ url: 'https://example.org/lake' }]);
});

it.each([
  '🌊 “https://example.org/Köln”',
  'https://example.org/Köln…',
  'https://example.org/Köln—lovely',
  '見てhttps://example.org/Köln。いいね',
  'https://example.org/Köln؟',
  'https://example.org/Köln\u200F',
  'https://example.org/Köln🎉',
])('ends the link where the address ends in %s', (text) => {
  expect(partsOf(text)).toContainEqual(['link', 'https://example.org/Köln']);
});

it.each([
  'javascript:alert(1)',
  'file:///notes.txt',
  'ftp://example.org',
  'mailto:sam@example.org',
  'sam@example.org',
])('makes no link of %s', (text) => {
  expect(findLinks(text)).toEqual([]);
});

it.each([
  ['🎉', true],
  ['👨‍👩‍👧 🇵🇹 👍🏽', true],
  ['🎉🎉🎉🎉', false],
  ['Yes 🎉', false],
  ['123', false],
])('draws "%s" large: %s', (body, isLarge) => {
  expect(isLargeEmoji(aMessage(body))).toBe(isLarge);
});
