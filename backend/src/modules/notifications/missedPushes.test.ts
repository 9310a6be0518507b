import { randomUUID } from 'node:crypto';
import { MISSED_PUSH_LIFETIME, SECOND } from '@porchlight/contract';
import { createFakeRelay } from '../../../../dev/standIns/fakeRelay';
import { joinCall } from '../../../../dev/testing/calls/TestCall';
import { knock } from '../../../../dev/testing/people';
import { changePrefs, listenForPushes, pushesOn, tell } from '../../../../dev/testing/pushes';
import { serverForEachTest, type TestMember } from '../../../../dev/testing/server';

const server = serverForEachTest({ relay: createFakeRelay() });
let sam: TestMember;
let maya: TestMember;
let dmId: string;

beforeEach(async () => {
  [sam, maya] = [server.host, await server.join('maya')];
  await changePrefs(sam, { pushToken: 'phone' });
  dmId = (await maya.openDm(sam)).id;
});

async function pushesOnReturning(after?: number) {
  return pushesOn(await listenForPushes(sam, after));
}

test('missed pushes arrive in order, one for each kind and conversation', async () => {
  await maya.send(dmId, 'One');
  await knock(maya, sam).expect(201);
  await maya.send(dmId, 'Two');
  await joinCall(maya, dmId);

  expect(await pushesOnReturning()).toEqual([
    'knock from Maya',
    'dm from Maya',
    'voiceStarted from Maya',
  ]);
});

test('what went into a dead socket comes again, and what the phone had does not', async () => {
  const socket = await listenForPushes(sam);
  await maya.send(dmId, 'Heard');
  const { push } = await socket.next('push');
  socket.raw.pause();

  await maya.send(server.general.id, 'Lost, @sam_k');

  expect(await pushesOnReturning(push.number)).toEqual(['mention from Maya']);
  socket.raw.terminate();
});

test("a phone's number from before a restart still brings what it missed since", async () => {
  const socket = await listenForPushes(sam);
  await maya.send(dmId, 'Before');
  const { push } = await socket.next('push');
  await server.restart();
  await server.advance(SECOND);

  await maya.send(dmId, 'After');

  expect(await pushesOnReturning(push.number)).toEqual(['dm from Maya']);
});

test('a message that was read meanwhile is not pushed', async () => {
  const { id } = await maya.send(dmId, 'Hello');

  await sam.put(`/conversations/${dmId}/read`, { messageId: id }).expect(204);

  expect(await pushesOnReturning()).toEqual([]);
});

test('a late read marker for an earlier message leaves the newer push', async () => {
  const { id } = await maya.send(dmId, 'Seen');
  await maya.send(dmId, 'Not seen');

  await sam.put(`/conversations/${dmId}/read`, { messageId: id }).expect(204);

  expect(await pushesOnReturning()).toEqual(['dm from Maya']);
});

test('a message that was answered from another phone is not pushed', async () => {
  await maya.send(dmId, 'Hello');

  await sam.send(dmId, 'Hello yourself');

  expect(await pushesOnReturning()).toEqual([]);
});

test('a deleted message is not pushed, and the one before it still is', async () => {
  const theo = await server.join('theo');
  await theo.send(server.general.id, '@sam_k');
  const { id } = await maya.send(server.general.id, '@sam_k oops');

  await maya.delete(`/messages/${id}`).expect(200);

  expect(await pushesOnReturning()).toEqual(['mention from Theo']);
});

test('a push goes stale', async () => {
  await maya.send(dmId, 'Hello');

  await server.advance(MISSED_PUSH_LIFETIME + SECOND);

  expect(await pushesOnReturning()).toEqual([]);
});

test('a knock that was answered meanwhile is not pushed', async () => {
  const id = randomUUID();
  await knock(maya, sam, id).expect(201);
  const [tablet, knocker] = await Promise.all([sam.connect(), maya.connect()]);

  tablet.send({ type: 'knock.reply', id, reply: 'here' });
  await knocker.next('knock');

  expect(await pushesOnReturning()).toEqual([]);
});

test('a call that has ended is not pushed', async () => {
  await (await joinCall(maya, server.general.id)).leave();

  expect(await pushesOnReturning()).toEqual([]);
});

test('nothing is pushed from a member who was removed meanwhile', async () => {
  await maya.send(dmId, 'Hello');

  await sam.delete(`/members/${maya.id}`).expect(204);

  expect(await pushesOnReturning()).toEqual([]);
});

test('nothing is pushed once the member has switched notifications off', async () => {
  await maya.send(dmId, 'Hello');

  await changePrefs(sam, { allOff: true });

  expect(await pushesOnReturning()).toEqual([]);
});

describe('a message that comes while the phone shows its conversation', () => {
  async function sendWhileLooking() {
    const socket = await listenForPushes(sam);
    await tell(socket, { type: 'looking', conversationId: dmId });
    await maya.send(dmId, 'Hello');
    return socket;
  }

  test('is not pushed later', async () => {
    await tell(await sendWhileLooking(), { type: 'looking', conversationId: null });

    expect(await pushesOnReturning()).toEqual([]);
  });

  test('is pushed after all if that phone is never heard from again', async () => {
    await sendWhileLooking();

    expect(await pushesOnReturning()).toEqual(['dm from Maya']);
  });
});
