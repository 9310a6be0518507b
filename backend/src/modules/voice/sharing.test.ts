import { createFakeRelay } from '../../../../dev/standIns/fakeRelay';
import { callsSeenBy, dial, joinCall } from '../../../../dev/testing/calls/TestCall';
import { serverForEachTest, type TestMember } from '../../../../dev/testing/server';
import { SEAT_HELD_FOR } from './Usher';

const relay = createFakeRelay();
const server = serverForEachTest({ relay });
let maya: TestMember;
let roomId: string;

beforeEach(async () => {
  maya = await server.join('maya');
  roomId = server.general.id;
});

const share = () => joinCall(maya, roomId, { role: 'share' });

async function joinAndWatch() {
  const voice = await joinCall(server.host, roomId);
  return { voice, watch: await joinCall(server.host, roomId, { role: 'watch' }) };
}

test('a sharer whose phone is not in the call is a muted participant', async () => {
  await share();

  expect(await callsSeenBy(server.host)).toMatchObject([
    { participantIds: [maya.id], mutedIds: [maya.id], sharerId: maya.id },
  ]);
});

test('a sharer who also talks from a phone is listed once', async () => {
  await share();
  await joinCall(await server.signIn(maya), roomId);

  expect(await callsSeenBy(server.host)).toMatchObject([
    { participantIds: [maya.id], mutedIds: [], sharerId: maya.id },
  ]);
});

test('one screen is shared at a time', async () => {
  await share();

  const second = await dial(server.host, roomId, { role: 'share' });

  expect(await second.closeReason()).toBe('screen_taken');
});

test('someone else can share once the sharer has stopped', async () => {
  await (await share()).leave();

  await joinCall(server.host, roomId, { role: 'share' });

  expect(await callsSeenBy(maya)).toMatchObject([{ sharerId: server.host.id }]);
});

test('watchers are told when the sharer stops', async () => {
  const sharer = await share();
  const { watch } = await joinAndWatch();

  await sharer.leave();

  expect(await watch.closeReason()).toBe('sharing_ended');
});

test('watchers are told when the sharer vanishes', async () => {
  const sharer = await share();
  const { watch } = await joinAndWatch();

  relay.emit({ type: 'lost', connectionId: await sharer.relayId() });
  await server.advance(SEAT_HELD_FOR);

  expect(await watch.closeReason()).toBe('sharing_ended');
});

test('nobody watches without being in the call', async () => {
  await share();

  const watch = await dial(server.host, roomId, { role: 'watch' });

  expect(await watch.closeReason()).toBe('sharing_ended');
});

test('leaving the call also ends the picture', async () => {
  await share();
  const { voice } = await joinAndWatch();

  await voice.leave();

  expect([...relay.connections.values()]).toEqual(['share']);
});
