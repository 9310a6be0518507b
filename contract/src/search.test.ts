import { fold, foldableParts } from './folding';
import { searchQuerySchema, searchWordsOf } from './search';

const faultIn = (q: string) => searchQuerySchema.safeParse({ q }).error?.issues[0]?.message;

test('a query is split at any white space, and each word counts once', () => {
  expect(searchWordsOf(' Pizza\u00A0night\u3000PIZZA\n')).toEqual(['pizza', 'night']);
});

test.each(['', 'a', ' a ', '🍕', '\u200B\u200B'])('the query %j is too short', (query) => {
  expect(faultIn(query)).toBe('Search for at least 2 characters.');
});

test('a query holds 200 code points and no more', () => {
  expect(faultIn('🍕'.repeat(200))).toBeUndefined();
  expect(faultIn('a'.repeat(201))).toBe('Search for at most 200 characters.');
});

test.each([
  'Crème brûlée -- “très” bon… İstanbul ΟΔΟΣ',
  'Crème 한국어 が мой'.normalize('NFD'),
  'ｶﾞｲﾄﾞ ㅋㅋㅠㅠ ﬁancé น้ำ नमस्ते شكرًا',
  '👩‍👩‍👧👍🏽🇪🇸❤️1️⃣',
])('%s folds in parts as it does whole', (text) => {
  const parts = foldableParts(text);

  expect(parts.join('')).toBe(text);
  expect(parts.map(fold).join('')).toBe(fold(text));
});
