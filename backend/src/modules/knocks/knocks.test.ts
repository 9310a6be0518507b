import { randomUUID } from 'node:crypto';
import {
  HOUR,
  KNOCK_INTERVAL,
  KNOCK_LIFETIME,
  MINUTE,
  toTime,
  type Knock,
  type KnockList,
} from '@porchlight/contract';
import { knock } from '../../../../dev/testing/people';
import {
  bodyOf,
  outcomeOf,
  serverForEachTest,
  type TestMember,
} from '../../../../dev/testing/server';

const server = serverForEachTest();
let sam: TestMember;
let maya: TestMember;

beforeEach(async () => {
  sam = server.host;
  maya = await server.join('maya');
});

const knocksOf = async (member: TestMember) =>
  (await bodyOf<KnockList>(member.get('/knocks'))).knocks;

/** Sam has knocked on Maya, and each socket has heard of it exactly once. */
async function deliverKnock() {
  const samSocket = await sam.connect();
  const sent = await bodyOf<Knock>(knock(sam, maya).expect(201));
  // A socket that opens just before a knock may get it twice: as news, and as one that waited.
  const mayaSocket = await maya.connect();
  await Promise.all([samSocket.next('knock'), mayaSocket.next('knock')]);
  return { sent, id: sent.id, samSocket, mayaSocket };
}

describe('a knock', () => {
  test("reaches both people, with the server's time", async () => {
    const sockets = [await sam.connect(), await maya.connect()];

    const { id } = await bodyOf<Knock>(knock(sam, maya));

    const frames = await Promise.all(sockets.map((socket) => socket.next('knock')));
    const now = toTime(server.clock.now());
    const sent = {
      id,
      fromId: sam.id,
      toId: maya.id,
      sentAt: now,
      reply: 'none',
      hadToWait: false,
    };
    const frame = { type: 'knock', knock: sent, now };
    expect(frames).toEqual([frame, frame]);
  });

  test('is hidden from everyone else, hosts included', async () => {
    const hostSocket = await sam.connect();

    await knock(maya, await server.join('theo')).expect(201);

    expect([await hostSocket.received('knock'), await knocksOf(sam)]).toEqual([[], []]);
  });

  test('sent again with the same id arrives once', async () => {
    const { sent, mayaSocket } = await deliverKnock();

    await knock(sam, maya, sent.id).expect(200, sent);

    expect(await mayaSocket.received('knock')).toHaveLength(1);
  });

  test("cannot take the id of someone else's", async () => {
    const { id } = await bodyOf<Knock>(knock(sam, maya));

    expect(await outcomeOf(knock(maya, sam, id))).toBe('409 conflict id');
  });

  test.each([
    ['oneself', () => sam.id],
    ['someone who is not a member', () => randomUUID()],
    ['a name in place of an id', () => 'maya'],
  ])('on %s is refused', async (_whom, idOf) => {
    expect(await outcomeOf(knock(sam, { id: idOf() }))).toBe('422 invalid toId');
  });

  test('waits for a friend who is not connected, through a restart too', async () => {
    const sent = await bodyOf<Knock>(knock(sam, maya));
    await server.restart();
    await server.advance(KNOCK_LIFETIME - 1);

    const { knock: delivered } = await (await maya.connect()).next('knock');

    expect(sent.hadToWait).toBe(true);
    expect(delivered).toEqual(sent);
  });

  test('that has expired is passed over when the friend returns', async () => {
    await knock(sam, maya).expect(201);
    await server.advance(KNOCK_LIFETIME);
    const later = await bodyOf<Knock>(knock(await server.join('theo'), maya));

    const { knock: first } = await (await maya.connect()).next('knock');

    expect(first).toEqual(later);
  });

  test('clears out those that are an hour old', async () => {
    await knock(sam, maya).expect(201);
    await server.advance(HOUR);

    const { id } = await bodyOf<Knock>(knock(await server.signIn(maya), sam));

    expect(await server.query('select id from knocks')).toEqual([{ id }]);
  });
});

describe('a second knock', () => {
  test('is refused within 10 minutes, across a restart too', async () => {
    await knock(sam, maya).expect(201);
    await server.restart();
    await server.advance(9 * MINUTE);

    const { status, body, headers } = await knock(sam, maya);

    expect([status, headers['retry-after']]).toEqual([429, '60']);
    expect(body.error).toEqual({ code: 'knocked_recently', message: 'You knocked recently.' });
  });

  test('is allowed after 10 minutes', async () => {
    await knock(sam, maya).expect(201);
    await server.advance(KNOCK_INTERVAL);

    expect(await outcomeOf(knock(sam, maya))).toBe('201');
  });

  test('is allowed at once on another friend', async () => {
    await knock(sam, maya).expect(201);

    expect(await outcomeOf(knock(sam, await server.join('theo')))).toBe('201');
  });

  test('is allowed at once in return', async () => {
    await knock(sam, maya).expect(201);

    expect(await outcomeOf(knock(maya, sam))).toBe('201');
  });

  test('that races the first is refused', async () => {
    const outcomes = await Promise.all([knock(sam, maya), knock(sam, maya)].map(outcomeOf));

    expect(outcomes.sort()).toEqual(['201', '429 knocked_recently']);
  });
});

describe('an answer', () => {
  test.each(['here', 'not_now'] as const)('of %s reaches both people', async (reply) => {
    const { id, samSocket, mayaSocket } = await deliverKnock();

    mayaSocket.send({ type: 'knock.reply', id, reply });

    expect((await samSocket.next('knock')).knock).toMatchObject({ id, reply });
    expect((await mayaSocket.next('knock')).knock).toMatchObject({ id, reply });
  });

  test.each(['here', 'not_now'] as const)('of %s opens no conversation', async (reply) => {
    const { id, mayaSocket } = await deliverKnock();

    mayaSocket.send({ type: 'knock.reply', id, reply });
    await mayaSocket.next('knock');

    expect(await server.query("select from conversations where kind = 'dm'")).toEqual([]);
  });

  test('is listed for a knocker who was away', async () => {
    const { id, samSocket, mayaSocket } = await deliverKnock();
    await samSocket.close();

    mayaSocket.send({ type: 'knock.reply', id, reply: 'here' });
    await mayaSocket.next('knock');

    expect(await knocksOf(sam)).toMatchObject([{ id, reply: 'here' }]);
  });

  test('stands when another follows it', async () => {
    const { id, samSocket, mayaSocket } = await deliverKnock();
    mayaSocket.send({ type: 'knock.reply', id, reply: 'here' });
    await mayaSocket.next('knock');

    mayaSocket.send({ type: 'knock.reply', id, reply: 'not_now' });

    expect((await mayaSocket.next('knock')).knock.reply).toBe('here');
    expect(await samSocket.received('knock')).toHaveLength(2);
  });

  test('comes too late after 30 minutes', async () => {
    const { id, mayaSocket } = await deliverKnock();
    await server.advance(KNOCK_LIFETIME);

    mayaSocket.send({ type: 'knock.reply', id, reply: 'here' });

    expect((await mayaSocket.next('knock')).knock.reply).toBe('none');
  });

  test('counts only from the one who was knocked on', async () => {
    const { id } = await bodyOf<Knock>(knock(sam, maya));
    const inReturn = await bodyOf<Knock>(knock(maya, sam));
    const samSocket = await sam.connect();
    await samSocket.next('knock');

    samSocket.send({ type: 'knock.reply', id, reply: 'here' });
    samSocket.send({ type: 'knock.reply', id: inReturn.id, reply: 'here' });

    expect((await samSocket.next('knock')).knock.id).toBe(inReturn.id);
    expect(await knocksOf(maya)).toContainEqual(expect.objectContaining({ id, reply: 'none' }));
  });
});
