import { SECOND } from '@porchlight/contract';
import { generalCallForEachTest } from '../../../../dev/testing/calls/generalCallForEachTest';
import { callsSeenBy } from '../../../../dev/testing/calls/TestCall';
import type { TestMember } from '../../../../dev/testing/server';
import { SEAT_HELD_FOR } from './Usher';

const { server, relay, dial, enter, lose } = generalCallForEachTest();
let maya: TestMember;

beforeEach(async () => {
  maya = await server.join('maya');
});

test('a dropped socket leaves the call as it was', async () => {
  const call = await enter(maya);

  await call.socket.close();
  await server.advance(120 * SECOND);

  expect(await callsSeenBy(server.host)).toMatchObject([{ participantIds: [maya.id] }]);
  expect(relay.connections.size).toBe(1);
});

test("a session's new socket controls the connection that its old one made", async () => {
  const call = await enter(maya);
  await call.socket.close();

  await call.leave(await maya.connect());

  expect(await callsSeenBy(server.host)).toEqual([]);
});

test('nobody else notices a member changing networks', async () => {
  await enter(maya);
  const onlooker = await server.host.connect();

  await enter(maya, { resuming: true });
  await server.advance(SEAT_HELD_FOR);

  expect(await onlooker.received('voice.session')).toEqual([]);
  expect(relay.connections.size).toBe(1);
});

test('a member leaves within 15 s of the relay finding their connection dead', async () => {
  const call = await enter(maya);

  await lose(call);
  await server.advance(15 * SECOND);

  expect(await callsSeenBy(server.host)).toEqual([]);
});

test('trying again without getting through does not keep the place', async () => {
  await enter(maya);
  relay.crash();
  await server.advance(SEAT_HELD_FOR - SECOND);

  await dial(maya, { resuming: true });
  await server.advance(SECOND);

  expect(await callsSeenBy(server.host)).toEqual([]);
});

test('a crash of the relay tells each client to connect again', async () => {
  const calls = [await enter(maya), await enter(server.host)];

  relay.crash();

  expect(await Promise.all(calls.map((call) => call.closeReason()))).toEqual(['lost', 'lost']);
});

test('a call is the same after its members come back from a crash of the relay', async () => {
  await enter(maya);
  await enter(server.host);
  const before = await callsSeenBy(maya);

  relay.crash();
  await server.advance(5 * SECOND);
  await enter(server.host, { resuming: true });
  await enter(maya, { resuming: true });
  await server.advance(SEAT_HELD_FOR);

  expect(await callsSeenBy(maya)).toEqual(before);
});

test('a restarted server tells a client that its connection is gone', async () => {
  const call = await enter(maya);
  await server.restart();
  const socket = await maya.connect();

  await call.sendState(false, socket);

  expect(await socket.received('call.closed')).toMatchObject([{ reason: 'lost' }]);
});

test('a member resumes their call on a restarted server', async () => {
  await enter(maya);
  await server.restart();

  await enter(maya, { resuming: true });

  expect(await callsSeenBy(maya)).toMatchObject([{ participantIds: [maya.id] }]);
});

test('joining from a second phone moves the member there', async () => {
  const first = await enter(maya);

  const second = await enter(await server.signIn(maya));

  expect(await first.closeReason()).toBe('moved');
  expect([...relay.connections.keys()]).toEqual([await second.relayId()]);
  expect(await callsSeenBy(maya)).toMatchObject([{ participantIds: [maya.id] }]);
});

test('a phone that missed being moved does not come back by itself', async () => {
  await enter(maya);
  await (await enter(await server.signIn(maya))).leave();

  const call = await dial(maya, { resuming: true });

  expect(await call.closeReason()).toBe('moved');
});
