import { outcomeOf, serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();

const say = (body: string) => server.host.send(server.general.id, body);
const ask = (since: string) => outcomeOf(server.host.get('/changes').query({ since }));

test('with nothing changed, the cursor stays', async () => {
  const cursor = await server.host.cursor();

  expect(await server.host.changes(cursor)).toEqual({ messages: [], cursor, hasMore: false });
});

test('edits, deletes and reactions on old messages are listed with the new ones', async () => {
  const [first, second, third] = [await say('1'), await say('2'), await say('3')];
  await say('Left alone');
  const cursor = await server.host.cursor();

  const changed = [
    await server.host.react(third.id, '👍'),
    (await server.host.patch(`/messages/${first.id}`, { body: 'One' })).body,
    await say('4'),
    (await server.host.delete(`/messages/${second.id}`)).body,
  ];

  expect((await server.host.changes(cursor)).messages).toEqual(changed);
});

test('a message that changed twice is listed once, as it now is', async () => {
  const cursor = await server.host.cursor();

  const reacted = await server.host.react((await say('Hello')).id, '👍');

  expect((await server.host.changes(cursor)).messages).toEqual([reacted]);
});

test("a frame's cursor goes on from that frame, across a restart", async () => {
  const socket = await server.host.connect();
  await say('Seen');
  const { cursor } = await socket.next('message.created');

  await server.restart();
  const missed = await say('Missed');

  expect((await server.host.changes(cursor)).messages).toEqual([missed]);
});

test('a DM that began meanwhile is listed', async () => {
  const maya = await server.join('maya');
  const cursor = await server.host.cursor();

  const message = await maya.send((await maya.openDm(server.host)).id, 'Psst');

  expect((await server.host.changes(cursor)).messages).toEqual([message]);
});

test('a long absence is caught up in pages, with no hole', async () => {
  const cursor = await server.host.cursor();
  const sent = await Promise.all(Array.from({ length: 501 }, () => say('Hello')));

  const first = await server.host.changes(cursor);
  const second = await server.host.changes(first.cursor);

  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect([...first.messages, ...second.messages]).toEqual(
    sent.sort((one, other) => one.seq - other.seq),
  );
});

test('a cursor from before a restore no longer works', async () => {
  const cursor = await server.host.cursor();

  await server.query('update server_state set epoch = gen_random_uuid()');
  await server.restart();

  expect(await ask(cursor)).toBe('410 cursor_gone');
});

test('a cursor that is ahead of a rolled-back database no longer works', async () => {
  const cursor = await server.host.cursor();

  await server.query('delete from messages; update server_state set last_number = 0');
  await server.restart();

  expect(await ask(cursor)).toBe('410 cursor_gone');
});

test('something that is no cursor is refused', async () => {
  expect(await ask('yesterday')).toBe('422 invalid since');
});
