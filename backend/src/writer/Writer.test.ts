import { randomUUID } from 'node:crypto';
import { HOUR, MESSAGE_FRAME_TYPES, type Message } from '@porchlight/contract';
import {
  outcomeOf,
  serverForEachTest,
  stallWriter,
  type TestMember,
} from '../../../dev/testing/server';

const server = serverForEachTest();

const post = (roomId: string, id: string = randomUUID()) =>
  server.host.post(`/conversations/${roomId}/messages`, { id, body: 'Hello' });
const history = async () =>
  (await server.host.page(server.general.id, { limit: 100 })).messages.filter(
    ({ kind }) => kind === 'text',
  );
const timesOf = (messages: Message[]) => messages.map(({ createdAt }) => Date.parse(createdAt));

function expectRising(numbers: number[]) {
  expect(numbers).toEqual([...new Set(numbers)].sort((one, other) => one - other));
}

/** Sixty writes at once, mixing those that are batched with those that are not. */
function chatter(members: TestMember[]) {
  const exchange = async (member: TestMember) => {
    const { id } = await member.send(server.general.id, 'Pizza?');
    await member.send(server.general.id, 'Yes', { replyToId: id });
    await member.react(id, '🍕');
  };
  return Promise.all(
    Array.from({ length: 20 }, (_, index) => exchange(members[index % members.length]!)),
  );
}

test('changes made at once reach every socket in one order', async () => {
  const maya = await server.join('maya');
  const [hers, his] = [await maya.connect(), await server.host.connect()];

  await chatter([server.host, maya]);

  const frames = await hers.received(...MESSAGE_FRAME_TYPES);
  expect(frames).toHaveLength(60);
  expectRising(frames.map(({ message }) => message.version));
  expect(await his.received(...MESSAGE_FRAME_TYPES)).toEqual(frames);
});

test('messages sent at once each get a later time than the one before', async () => {
  await chatter([server.host]);

  expectRising(timesOf(await history()));
});

test('catching up in the middle of writes misses none', async () => {
  let cursor = await server.host.cursor();
  const copies = new Map<string, Message>();
  const catchUp = async () => {
    const changes = await server.host.changes(cursor);
    for (const message of changes.messages) copies.set(message.id, message);
    cursor = changes.cursor;
  };

  let isOver = false;
  const writes = chatter([server.host]).finally(() => (isOver = true));
  while (!isOver) await catchUp();
  await writes;
  await catchUp();

  expect([...copies.values()].sort((one, other) => one.seq - other.seq)).toEqual(await history());
});

test('a clock that steps back changes no order', async () => {
  const first = await server.host.send(server.general.id, 'First');
  server.clock.shift(-HOUR);
  await server.restart();

  const second = await server.host.send(server.general.id, 'Second');

  expect(await history()).toEqual([first, second]);
  expectRising(timesOf([first, second]));
});

test('a repeat and a refusal do not fail the sends that are batched with them', async () => {
  const roomId = server.general.id;
  const mayas = await (await server.join('maya')).send(roomId, 'Mine');
  const twice = randomUUID();
  const stall = await stallWriter(server, () => post(roomId));

  const outcomes = [twice, mayas.id, twice, randomUUID()].map((id) => outcomeOf(post(roomId, id)));
  await stall.sendsQueued(outcomes.length);
  await stall.release();

  expect((await Promise.all(outcomes)).sort()).toEqual(['200', '201', '201', '409 taken id']);
});

test('a send that queued behind the archiving of its room is refused', async () => {
  const roomId = server.general.id;
  const stall = await stallWriter(server, () =>
    server.host.patch(`/conversations/${roomId}`, { name: 'Old', archived: true }),
  );

  const outcome = outcomeOf(post(roomId));
  await stall.sendsQueued(1);
  await stall.release();

  expect(await outcome).toBe('409 read_only');
});
