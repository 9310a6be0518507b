import { createFakeRelay } from '../../../../dev/standIns/fakeRelay';
import { joinCall } from '../../../../dev/testing/calls/TestCall';
import { knock } from '../../../../dev/testing/people';
import { changePrefs, listenForPushes, pushesOn, tell } from '../../../../dev/testing/pushes';
import {
  serverForEachTest,
  type TestMember,
  type TestSocket,
} from '../../../../dev/testing/server';
import { closePoll } from '../../../../dev/testing/server/polls';
import { ROOM_PUSH_INTERVAL } from './Mailbox';

const server = serverForEachTest({ relay: createFakeRelay() });
let sam: TestMember;
let maya: TestMember;
let phone: TestSocket;
let roomId: string;

beforeEach(async () => {
  [sam, maya, roomId] = [server.host, await server.join('maya'), server.general.id];
  await changePrefs(sam, { pushToken: 'phone' });
  phone = await listenForPushes(sam);
});

test("a push has the sender's name and the kind, and none of the text", async () => {
  const dm = await maya.openDm(sam);

  await maya.send(dm.id, 'The key is under the mat');

  const push = { kind: 'dm', senderName: 'Maya', topicId: dm.id, number: expect.any(Number) };
  expect(await phone.received('push')).toEqual([{ type: 'push', push }]);
});

test.each([
  ['Coming, @Sam_K?', ['mention from Maya']],
  ['@sam_k @sam_k', ['mention from Maya']],
  ['Write to hello@sam_k.example', []],
  ['Anyone?', []],
])('by default, "%s" in a room pushes %j', async (text, pushes) => {
  await maya.send(roomId, text);

  expect(await pushesOn(phone)).toEqual(pushes);
});

test("a mention in other people's DM pushes nothing", async () => {
  const dm = await maya.openDm(await server.join('theo'));

  await maya.send(dm.id, 'A cake for @sam_k?');

  expect(await pushesOn(phone)).toEqual([]);
});

test('a repeated send, an edit and a reaction push nothing more', async () => {
  const { id } = await maya.send(roomId, '@sam_k');

  await maya.send(roomId, '@sam_k', { id });
  await maya.patch(`/messages/${id}`, { body: '@sam_k!' }).expect(200);
  await maya.react(id, '👍');

  expect(await pushesOn(phone)).toEqual(['mention from Maya']);
});

test("system messages and a member's own notify nobody", async () => {
  await changePrefs(sam, { room: true });

  await server.join('theo');
  await sam.send(roomId, 'Welcome, from @sam_k');

  expect(await pushesOn(phone)).toEqual([]);
});

test('a burst in a room pushes once, and a mention in it still gets through', async () => {
  await changePrefs(sam, { room: true });
  for (const text of ['One', 'Two', '@sam_k']) await maya.send(roomId, text);
  await server.advance(2 * ROOM_PUSH_INTERVAL);

  await maya.send(roomId, 'Later');

  expect(await pushesOn(phone)).toEqual(['room from Maya', 'mention from Maya', 'room from Maya']);
});

test('a knock is pushed to its recipient alone', async () => {
  await knock(maya, await server.join('theo')).expect(201);
  await knock(maya, sam).expect(201);

  expect(await pushesOn(phone)).toEqual(['knock from Maya']);
});

test('with knocks off, a knock arrives without a push', async () => {
  await changePrefs(sam, { knock: false });

  await knock(maya, sam).expect(201);

  expect(await phone.received('knock', 'push')).toMatchObject([{ type: 'knock' }]);
});

test('only the first to join a call starts voice', async () => {
  await joinCall(maya, roomId);
  await joinCall(await server.join('theo'), roomId);

  expect(await pushesOn(phone)).toEqual(['voiceStarted from Maya']);
});

test('a closed poll is pushed, but not to whoever closed it', async () => {
  await changePrefs(sam, { pollClosed: true });
  const poll = { question: 'Tea?', options: ['Yes', 'No'], multi: false };

  await closePoll(sam, await maya.send(roomId, '', { poll }));
  await closePoll(maya, await maya.send(roomId, '', { poll }));

  expect(await pushesOn(phone)).toEqual(['pollClosed from Maya']);
});

test('a session that has given up its token gets no push, and the others do', async () => {
  const tablet = await server.signIn(sam);
  await changePrefs(tablet, { pushToken: 'tablet' });
  const tabletSocket = await listenForPushes(tablet);
  await changePrefs(sam, { pushToken: null });

  await maya.send(roomId, '@sam_k');

  expect(await pushesOn(phone)).toEqual([]);
  expect(await pushesOn(tabletSocket)).toEqual(['mention from Maya']);
});

describe('while another of the member’s phones shows the room', () => {
  let tablet: TestSocket;

  beforeEach(async () => {
    tablet = await (await server.signIn(sam)).connect();
    await tell(tablet, { type: 'looking', conversationId: roomId });
  });

  test('this one hears that it was opened', async () => {
    expect((await phone.next('conversation.opened')).conversationId).toBe(roomId);
  });

  test('only other conversations push', async () => {
    await maya.send(roomId, '@sam_k');
    await maya.send((await maya.openDm(sam)).id, 'Hello');

    expect(await pushesOn(phone)).toEqual(['dm from Maya']);
  });

  test('the room pushes again once they look away', async () => {
    await tell(tablet, { type: 'looking', conversationId: null });

    await maya.send(roomId, '@sam_k');

    expect(await pushesOn(phone)).toEqual(['mention from Maya']);
  });
});
