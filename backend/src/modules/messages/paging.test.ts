import { randomUUID } from 'node:crypto';
import { outcomeOf, serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();
let roomId: string;
const ids: Record<string, string> = {};

beforeEach(async () => {
  roomId = (await server.host.createRoom('Letters')).id;
  for (const letter of 'abcdef') ids[letter] = (await server.host.send(roomId, letter)).id;
});

/** The page's letters, with "…" on each side that has more. */
async function lettersOn(query: object) {
  const { messages, hasOlder, hasNewer } = await server.host.page(roomId, query);
  return [hasOlder ? '…' : '', ...messages.map(({ body }) => body), hasNewer ? '…' : ''].join('');
}

const ask = (query: object) =>
  outcomeOf(server.host.get(`/conversations/${roomId}/messages`).query(query));

test('with no place given, a page has the newest messages, oldest first', async () => {
  expect(await lettersOn({ limit: 3 })).toBe('…def');
});

test.each([
  ['before', 'e', '…bcd…'],
  ['before', 'd', 'abc…'],
  ['after', 'b', '…cde…'],
  ['after', 'c', '…def'],
  ['around', 'c', '…bcd…'],
  ['around', 'a', 'abc…'],
  ['around', 'f', '…def'],
])('three messages %s "%s" are %s', async (side, letter, expected) => {
  expect(await lettersOn({ limit: 3, [side]: ids[letter] })).toBe(expected);
});

test('a page of one around a message is that message', async () => {
  expect(await lettersOn({ limit: 1, around: ids.c })).toBe('…c…');
});

test('a deleted message still marks its place', async () => {
  await server.host.delete(`/messages/${ids.c}`);

  expect(await lettersOn({ before: ids.c })).toBe('ab…');
});

test('a page has 50 messages unless asked otherwise', async () => {
  await Promise.all(Array.from({ length: 45 }, () => server.host.send(roomId, 'z')));

  expect(await lettersOn({})).toBe(`…bcdef${'z'.repeat(45)}`);
});

test.each([0, 101, 'many'])('a limit of %j is refused', async (limit) => {
  expect(await ask({ limit })).toBe('422 invalid limit');
});

test('a page cannot have two places', async () => {
  expect(await ask({ before: ids.e, after: ids.b })).toBe('422 invalid');
});

test('a page around an unknown message is not found', async () => {
  expect(await ask({ around: randomUUID() })).toBe('404 not_found');
});
