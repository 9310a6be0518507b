import { SEARCH_LIMITS } from '@porchlight/contract';
import { share } from '../../../../dev/testing/files';
import { DINNER } from '../../../../dev/testing/pollFixtures';
import { outcomeOf, serverForEachTest } from '../../../../dev/testing/server';
import { buryHistory, search, textsFound } from '../../../../dev/testing/server/search';
import { NEWEST_TO_READ } from './findMatches';

const server = serverForEachTest();
const RECIPE = { name: 'Nonna’s dough.pdf', data: Buffer.from('Flour and water') };

const say = (body: string) => server.host.send(server.general.id, body);
const pizzaTexts = (filters = {}) => textsFound(server.host, { q: 'pizza', ...filters });

test.each([
  ['among the newest messages', false],
  ['through the index', true],
])('it covers rooms and only the member’s own DMs, %s', async (_, isOld) => {
  const [maya, theo] = await Promise.all([server.join('maya'), server.join('theo')]);
  await say('pizza in a room');
  await maya.send((await maya.openDm(server.host)).id, 'pizza in our DM');
  await maya.send((await maya.openDm(theo)).id, 'pizza in their DM');
  if (isOld) await buryHistory(server);

  expect(await pizzaTexts()).toEqual(['pizza in our DM', 'pizza in a room']);
  expect(await pizzaTexts({ senderId: maya.id })).toEqual(['pizza in our DM']);
});

test('an archived room stays in search', async () => {
  await say('pizza');
  await server.host.patch(`/conversations/${server.general.id}`, { archived: true }).expect(200);

  expect(await pizzaTexts()).toEqual(['pizza']);
});

describe('filters', () => {
  let senderId: string;
  let conversationId: string;

  beforeEach(async () => {
    const maya = await server.join('maya');
    senderId = maya.id;
    conversationId = (await server.host.createRoom('Trips')).id;
    await share(server.host, conversationId, [RECIPE], 'pizza 1');
    await maya.send(conversationId, 'pizza 2');
    await maya.send(server.general.id, 'pizza 3');
  });

  test('narrow the results to a conversation', async () => {
    expect(await pizzaTexts({ conversationId })).toEqual(['pizza 2', 'pizza 1']);
  });

  test('narrow the results to a sender', async () => {
    expect(await pizzaTexts({ senderId })).toEqual(['pizza 3', 'pizza 2']);
  });

  test('narrow the results to messages with a file', async () => {
    expect(await pizzaTexts({ hasAttachment: true })).toEqual(['pizza 1']);
  });

  test('leave nothing out when a file is not asked for', async () => {
    expect(await pizzaTexts({ hasAttachment: false })).toHaveLength(3);
  });

  test('work together', async () => {
    expect(await pizzaTexts({ conversationId, senderId })).toEqual(['pizza 2']);
  });
});

test('a file is found by its name, also after its caption is edited', async () => {
  const { id } = await share(server.host, server.general.id, [RECIPE], 'Here');
  await server.host.patch(`/messages/${id}`, { body: 'There' }).expect(200);

  expect(await textsFound(server.host, { q: "nonna's .pdf" })).toEqual(['There']);
});

test('a poll is found by its question and its options', async () => {
  const dinner = await server.host.send(server.general.id, '', { poll: DINNER });

  expect((await search(server.host, { q: 'tacos? salad' })).messages).toEqual([dinner]);
});

test('results follow edits and deletes', async () => {
  const [edited, deleted] = [await say('pizza at six'), await say('pizza at seven')];
  await buryHistory(server);

  await server.host.patch(`/messages/${edited.id}`, { body: 'tacos at six' }).expect(200);
  await server.host.delete(`/messages/${deleted.id}`).expect(200);

  expect(await pizzaTexts()).toEqual([]);
  expect(await textsFound(server.host, { q: 'tacos' })).toEqual(['tacos at six']);
});

test('a system message is not found', async () => {
  await server.join('maya');

  expect(await textsFound(server.host, { q: 'joined' })).toEqual([]);
});

test.each([
  ['the index takes over', 2],
  ['the next one begins', 10],
])('pages hold each match once, also where a stretch of reading ends and %s', async (_, within) => {
  const texts = Array.from({ length: 2 * SEARCH_LIMITS.page }, (_, index) => `pizza ${index}`);
  for (const text of texts) await say(text);
  await buryHistory(server, NEWEST_TO_READ - within);

  const first = await search(server.host, { q: 'pizza' });
  const second = await search(server.host, { q: 'pizza', before: first.messages.at(-1)?.id });

  expect([...first.messages, ...second.messages].map(({ body }) => body)).toEqual(texts.reverse());
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
});

test('the longest unbroken message is found by the longest query', async () => {
  const text = String.fromCodePoint(...Array.from({ length: 4000 }, (_, index) => 0x4e00 + index));
  await say(text);
  await buryHistory(server);

  expect(await textsFound(server.host, { q: text.slice(-200) })).toEqual([text]);
});

test.each([
  ['q', 'no query', ''],
  ['q', 'one character', 'q=a'],
  ['q', '201 characters', `q=${'a'.repeat(201)}`],
  ['q', 'a NUL', 'q=a%00b'],
  ['q', 'two queries', 'q=pizza&q=tacos'],
  ['senderId', 'a name for an id', 'q=pizza&senderId=maya'],
  ['hasAttachment', 'neither true nor false', 'q=pizza&hasAttachment=maybe'],
])('the refusal names %s for %s', async (field, _, query) => {
  expect(await outcomeOf(server.host.get(`/search?${query}`))).toBe(`422 invalid ${field}`);
});
