import { randomUUID } from 'node:crypto';
import { toTime, type Message } from '@porchlight/contract';
import { outcomeOf, serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();

const create = (name: string, member = server.host) =>
  member.post('/conversations', { kind: 'room', name });
const changeGeneral = (change: object, member = server.host) =>
  member.patch(`/conversations/${server.general.id}`, change);
const linesInGeneral = async () =>
  (await server.host.page(server.general.id)).messages.map(({ body }) => body);

test('a new room is empty and not bold', async () => {
  const { status, body } = await create('  Games ');

  expect(status).toBe(201);
  expect(body).toEqual({
    id: expect.any(String),
    kind: 'room',
    name: 'Games',
    memberIds: [],
    formerMemberIds: [],
    archived: false,
    lastMessageAt: toTime(server.clock.now()),
    lastReadAt: toTime(server.clock.now()),
    lastMessage: null,
  });
});

test('a new room reaches everyone', async () => {
  const maya = await server.join('maya');
  const socket = await maya.connect();

  const games = await server.host.createRoom('Games');

  expect((await socket.next('conversation')).conversation).toEqual(games);
  expect(await maya.conversations()).toContainEqual(games);
});

test('only a host creates, renames and archives rooms', async () => {
  const maya = await server.join('maya');

  expect(await outcomeOf(create('Games', maya))).toBe('403 forbidden');
  expect(await outcomeOf(changeGeneral({ name: 'Mine' }, maya))).toBe('403 forbidden');
  expect(await outcomeOf(changeGeneral({ archived: true }, maya))).toBe('403 forbidden');
});

test.each([
  ['Games', 'gAMES'],
  ['Caf\u00E9', 'CAFE\u0301'],
  ['Straße', 'STRASSE'],
  ['Book club', 'Book  club\u200B'],
])('the name "%s" also takes "%s"', async (first, second) => {
  await server.host.createRoom(first);

  expect(await outcomeOf(create(second))).toBe('409 taken name');
});

test('a double tap makes one room', async () => {
  const outcomes = await Promise.all([outcomeOf(create('Games')), outcomeOf(create('Games'))]);

  expect(outcomes.sort()).toEqual(['201', '409 taken name']);
});

test('a rename is announced, and then said in the room', async () => {
  const socket = await server.host.connect();

  await changeGeneral({ name: 'Porch' });

  expect(await socket.received('conversation', 'message.created')).toMatchObject([
    { conversation: { name: 'Porch' } },
    { message: { kind: 'system', body: 'Sam renamed the room to Porch' } },
  ]);
});

test('keeping the name says nothing', async () => {
  await changeGeneral({ name: 'General' }).expect(200);

  expect(await linesInGeneral()).toEqual(['Sam joined']);
});

test('a room can change the case of its own name', async () => {
  expect((await changeGeneral({ name: 'GENERAL' })).body.name).toBe('GENERAL');
});

test("a room cannot take another's name", async () => {
  await server.host.createRoom('Games');

  expect(await outcomeOf(changeGeneral({ name: 'games' }))).toBe('409 taken name');
});

test('General still says who joined under a new name', async () => {
  await changeGeneral({ name: 'Porch' });

  await server.join('maya');

  expect(await linesInGeneral()).toContain('Maya joined');
});

describe('an archived room', () => {
  let message: Message;
  const send = (id: string) =>
    server.host.post(`/conversations/${server.general.id}/messages`, { id, body: 'Hello' });

  beforeEach(async () => {
    message = await server.host.send(server.general.id, 'Hello');
    await changeGeneral({ archived: true });
  });

  test('is still listed and read', async () => {
    expect(await server.host.conversations()).toMatchObject([{ name: 'General', archived: true }]);
    expect(await linesInGeneral()).toContain('Hello');
  });

  test('refuses sends, edits and reactions', async () => {
    const path = `/messages/${message.id}`;

    expect(await outcomeOf(send(randomUUID()))).toBe('409 read_only');
    expect(await outcomeOf(server.host.patch(path, { body: 'Hi' }))).toBe('409 read_only');
    expect(await outcomeOf(server.host.put(encodeURI(`${path}/reactions/👍`)))).toBe(
      '409 read_only',
    );
  });

  test('lets a message be deleted', async () => {
    expect((await server.host.delete(`/messages/${message.id}`)).body.deleted).toBe(true);
  });

  test('confirms a send that landed before', async () => {
    expect(await outcomeOf(send(message.id))).toBe('200');
  });

  test('keeps its name taken', async () => {
    expect((await create('general')).body.error.message).toBe(
      'An archived room already has that name.',
    );
  });

  test('can be renamed, to free its name', async () => {
    await changeGeneral({ name: 'Old General' }).expect(200);

    expect(await outcomeOf(create('General'))).toBe('201');
  });

  test('does not say who joined', async () => {
    await server.join('maya');

    expect(await linesInGeneral()).toEqual(['Sam joined', 'Hello']);
  });

  test('can be brought back', async () => {
    await changeGeneral({ archived: false });

    expect(await outcomeOf(send(randomUUID()))).toBe('201');
  });
});
