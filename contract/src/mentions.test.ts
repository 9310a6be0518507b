import { findMentions } from './mentions';

test('a mention is found with its place, in lower case', () => {
  expect(findMentions('🍕 @Sam_K, and (@maya)')).toEqual([
    { username: 'sam_k', start: 3, end: 9 },
    { username: 'maya', start: 16, end: 21 },
  ]);
});

test.each(['@maya hi', 'hi\n@maya', '你好@maya'])('%j mentions Maya', (text) => {
  expect(findMentions(text)).toMatchObject([{ username: 'maya' }]);
});

test.each(['sam@maya.org', 'https://example.org/@maya', 'meet @ five'])(
  '%j mentions nobody',
  (text) => {
    expect(findMentions(text)).toEqual([]);
  },
);
