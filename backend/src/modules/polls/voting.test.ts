import { randomUUID } from 'node:crypto';
import { toTime, type Message } from '@porchlight/contract';
import { aPoll, DINNER } from '../../../../dev/testing/pollFixtures';
import { outcomeOf, serverForEachTest } from '../../../../dev/testing/server';
import { closePoll, vote } from '../../../../dev/testing/server/polls';

const server = serverForEachTest();
let dinner: Message;

beforeEach(async () => {
  dinner = await server.host.send(server.general.id, '', { poll: DINNER });
});

const tryVote = (optionIndexes: unknown, { id } = dinner) =>
  outcomeOf(server.host.put(`/messages/${id}/vote`, { optionIndexes }));

test('a new poll is open and has no votes', () => {
  expect(dinner).toMatchObject({ kind: 'poll', poll: aPoll() });
});

test('a poll whose closing time is not in the future is refused, and leaves no message', async () => {
  const poll = { ...DINNER, closesAt: toTime(server.clock.now()) };
  const sending = server.host.post(`/conversations/${server.general.id}/messages`, {
    id: randomUUID(),
    poll,
  });

  expect(await outcomeOf(sending)).toBe('422 invalid poll.closesAt');
  expect((await server.host.page(server.general.id)).messages.at(-1)).toEqual(dinner);
});

test('a poll cannot be edited', async () => {
  const edit = server.host.patch(`/messages/${dinner.id}`, { body: 'Sushi?' });

  expect(await outcomeOf(edit)).toBe('409 conflict');
});

test('a vote reaches an open socket with who chose what', async () => {
  const maya = await server.join('maya');
  const socket = await server.host.connect();

  await vote(maya, dinner, [1]);

  const { message } = await socket.next('vote');
  expect(message.poll?.votes).toEqual([{ userId: maya.id, optionIndexes: [1] }]);
});

test('a phone that was away catches up on a vote', async () => {
  const cursor = await server.host.cursor();

  const voted = await vote(server.host, dinner, [1]);

  expect((await server.host.changes(cursor)).messages).toEqual([voted]);
});

test('a new vote replaces the member’s earlier one', async () => {
  await vote(server.host, dinner, [0]);

  const { poll } = await vote(server.host, dinner, [2]);

  expect(poll?.votes).toEqual([{ userId: server.host.id, optionIndexes: [2] }]);
});

test('an empty vote takes back that member’s vote alone', async () => {
  const maya = await server.join('maya');
  await Promise.all([vote(maya, dinner, [0]), vote(server.host, dinner, [0])]);

  const { poll } = await vote(server.host, dinner, []);

  expect(poll?.votes).toEqual([{ userId: maya.id, optionIndexes: [0] }]);
});

test('repeating a vote changes nothing', async () => {
  const first = await vote(server.host, dinner, [0]);

  expect(await vote(server.host, dinner, [0])).toEqual(first);
});

test('several choices are kept in order, each once', async () => {
  const several = await server.host.send(server.general.id, '', {
    poll: { ...DINNER, multi: true },
  });

  const { poll } = await vote(server.host, several, [2, 0, 2]);

  expect(poll?.votes[0]?.optionIndexes).toEqual([0, 2]);
});

test.each([[[0, 1]], [[3]], [[-1]], [[0.5]], [[2 ** 40]], [['0']], [null]])(
  'the vote %j is refused in a poll of three with one choice',
  async (optionIndexes) => {
    expect(await tryVote(optionIndexes)).toMatch(/^422 invalid optionIndexes/);
  },
);

test('a closed poll refuses a change of vote, and taking it back', async () => {
  await vote(server.host, dinner, [0]);
  await closePoll(server.host, dinner);

  expect([await tryVote([1]), await tryVote([])]).toEqual(['409 poll_closed', '409 poll_closed']);
});

test('a closed poll tells a repeated vote from a late one', async () => {
  await vote(server.host, dinner, [0]);
  await closePoll(server.host, dinner);

  expect(await tryVote([0])).toBe('409 already_counted');
});

test('a text message takes no vote', async () => {
  expect(await tryVote([0], await server.host.send(server.general.id, 'Hi'))).toBe('409 conflict');
});

test('a poll in an archived room takes no vote', async () => {
  await server.host.patch(`/conversations/${server.general.id}`, { archived: true }).expect(200);

  expect(await tryVote([0])).toBe('409 read_only');
});

test('a deleted poll takes no vote', async () => {
  await server.host.delete(`/messages/${dinner.id}`).expect(200);

  expect(await tryVote([1])).toBe('409 deleted');
});

test('a deleted poll leaves nothing in the database', async () => {
  await vote(server.host, dinner, [0]);

  await server.host.delete(`/messages/${dinner.id}`).expect(200);

  expect(await server.query('select from votes union all select from polls')).toEqual([]);
});
