import { generalCallForEachTest } from '../../../../dev/testing/calls/generalCallForEachTest';
import { callsSeenBy } from '../../../../dev/testing/calls/TestCall';
import type { TestMember } from '../../../../dev/testing/server';
import { SEAT_HELD_FOR } from './Usher';

const { server, relay, dial, enter, lose } = generalCallForEachTest();
let maya: TestMember;

beforeEach(async () => {
  maya = await server.join('maya');
});

const share = () => enter(maya, { role: 'share' });

async function joinAndWatch() {
  const voice = await enter(server.host);
  return { voice, watch: await enter(server.host, { role: 'watch' }) };
}

test('a sharer whose phone is not in the call is a muted participant', async () => {
  await share();

  expect(await callsSeenBy(server.host)).toMatchObject([
    { participantIds: [maya.id], mutedIds: [maya.id], sharerId: maya.id },
  ]);
});

test('a sharer who also talks from a phone is listed once', async () => {
  await share();
  await enter(await server.signIn(maya));

  expect(await callsSeenBy(server.host)).toMatchObject([
    { participantIds: [maya.id], mutedIds: [], sharerId: maya.id },
  ]);
});

test('one screen is shared at a time', async () => {
  await share();

  const second = await dial(server.host, { role: 'share' });

  expect(await second.closeReason()).toBe('screen_taken');
});

test('someone else can share once the sharer has stopped', async () => {
  await (await share()).leave();

  await enter(server.host, { role: 'share' });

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

  await lose(sharer);
  await server.advance(SEAT_HELD_FOR);

  expect(await watch.closeReason()).toBe('sharing_ended');
});

test('nobody watches without being in the call', async () => {
  await share();

  const watch = await dial(server.host, { role: 'watch' });

  expect(await watch.closeReason()).toBe('sharing_ended');
});

test('leaving the call also ends the picture', async () => {
  await share();
  const { voice } = await joinAndWatch();

  await voice.leave();

  expect([...relay.connections.values()]).toEqual(['share']);
});
