import { DAY, MINUTE, toTime, type Message } from '@porchlight/contract';
import { outcomeOf, serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();
let message: Message;

beforeEach(async () => {
  message = await server.host.send(server.general.id, 'the key is under the mat');
});

const edit = (body: string, member = server.host) =>
  member.patch(`/messages/${message.id}`, { body });
const remove = (member = server.host) => member.delete(`/messages/${message.id}`);
const reply = () => server.host.send(server.general.id, 'Thanks', { replyToId: message.id });
const newestQuote = async () =>
  (await server.host.page(server.general.id)).messages.at(-1)?.replyTo;

function senderAfter(milliseconds: number) {
  server.clock.shift(milliseconds);
  return server.signIn(server.host);
}

test('an edit changes the text and the version, and keeps the place', async () => {
  server.clock.advance(MINUTE);

  expect((await edit('ring the bell')).body).toEqual({
    ...message,
    body: 'ring the bell',
    editedAt: toTime(server.clock.now()),
    version: message.version + 1,
  });
});

test('an edit is announced once, however often it is repeated', async () => {
  const socket = await server.host.connect();

  const { body } = await edit('ring the bell');
  await edit('ring the bell').expect(200, body);

  expect(await socket.received('message.edited')).toMatchObject([{ message: body }]);
});

test('a message can be edited for 24 hours', async () => {
  expect(await outcomeOf(edit('in time', await senderAfter(DAY - MINUTE)))).toBe('200');
  expect(await outcomeOf(edit('too late', await senderAfter(2 * MINUTE)))).toBe('409 too_late');
});

test('an edit that landed is confirmed when a new one would be refused', async () => {
  await edit('in time');
  await server.host.patch(`/conversations/${server.general.id}`, { archived: true });

  expect(await outcomeOf(edit('in time', await senderAfter(2 * DAY)))).toBe('200');
});

test('an edit cannot leave a message empty', async () => {
  expect(await outcomeOf(edit('  '))).toBe('422 invalid body');
});

test('a quote follows an edit', async () => {
  await reply();

  await edit('ring the bell');

  expect((await newestQuote())?.body).toBe('ring the bell');
});

test("not even a host edits or deletes a friend's message", async () => {
  message = await (await server.join('maya')).send(server.general.id, 'Mine');

  expect(await outcomeOf(edit('Not any more'))).toBe('403 forbidden');
  expect(await outcomeOf(remove())).toBe('403 forbidden');
});

test('a member cannot rewrite the line that says they joined', async () => {
  message = (await server.host.page(server.general.id)).messages[0]!;

  expect(await outcomeOf(edit('Maya left'))).toBe('403 forbidden');
});

test('a delete empties the message and keeps its place', async () => {
  const { version } = await server.host.react(message.id, '👍');

  expect((await remove()).body).toEqual({
    ...message,
    body: '',
    deleted: true,
    reactions: [],
    version: version + 1,
  });
});

test('a delete is announced once, however often it is repeated', async () => {
  const socket = await server.host.connect();

  const { body } = await remove();
  await remove().expect(200, body);

  expect(await socket.received('message.deleted')).toMatchObject([{ message: body }]);
});

test('a message can be deleted however old it is', async () => {
  expect(await outcomeOf(remove(await senderAfter(400 * DAY)))).toBe('200');
});

test('a deleted message takes no edit or reaction', async () => {
  await remove();

  expect(await outcomeOf(edit('back again'))).toBe('409 deleted');
  expect(await outcomeOf(server.host.put(encodeURI(`/messages/${message.id}/reactions/👍`)))).toBe(
    '409 deleted',
  );
});

test('deleted text is gone from the database', async () => {
  await reply();

  await remove();

  expect(await server.query("select from messages where messages::text like '%the mat%'")).toEqual(
    [],
  );
});

test('deleted text is gone from quotes', async () => {
  await reply();

  await remove();

  expect(await newestQuote()).toMatchObject({ id: message.id, body: '', deleted: true });
});

test("deleted text is gone from Home's preview", async () => {
  await remove();

  expect(await server.host.conversations()).toMatchObject([
    { lastMessage: { body: '', deleted: true } },
  ]);
});
