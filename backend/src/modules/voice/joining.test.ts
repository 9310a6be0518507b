import { generalCallForEachTest } from '../../../../dev/testing/calls/generalCallForEachTest';
import { callsSeenBy, callTokenFor, joinCall } from '../../../../dev/testing/calls/TestCall';
import type { TestMember } from '../../../../dev/testing/server';
import { CALL_TOKEN_LIFETIME } from './CallTokens';

const { server, dial, enter, speak } = generalCallForEachTest();
let maya: TestMember;

beforeEach(async () => {
  maya = await server.join('maya');
});

test('a call lists its participants in the order in which they came', async () => {
  await enter(maya);
  await enter(server.host, { muted: true });

  expect(await callsSeenBy(maya)).toEqual([
    {
      conversationId: server.general.id,
      participantIds: [maya.id, server.host.id],
      mutedIds: [server.host.id],
      sharerId: null,
      startedAt: new Date(server.clock.now()).toISOString(),
    },
  ]);
});

test('someone outside the call is told when it starts and when it ends', async () => {
  const socket = await server.host.connect();

  await (await enter(maya)).leave();

  const frames = await socket.received('voice.session');
  expect(frames.map(({ session }) => session.participantIds)).toEqual([[maya.id], []]);
});

test('a join that has not connected shows to nobody', async () => {
  await dial(maya);

  expect(await callsSeenBy(server.host)).toEqual([]);
});

test('muting shows to the others', async () => {
  const call = await enter(maya);

  await call.sendState(true);

  expect(await callsSeenBy(server.host)).toMatchObject([{ mutedIds: [maya.id] }]);
});

test('only those in the call are told who is speaking', async () => {
  const outside = await server.host.connect();
  const call = await enter(maya);

  await speak(call);

  expect((await call.socket.next('voice.speaking')).speakingIds).toEqual([maya.id]);
  expect(await outside.received('voice.speaking')).toEqual([]);
});

test('someone who leaves in mid-sentence stops showing as speaking', async () => {
  const listener = await enter(server.host);
  const call = await enter(maya);
  await speak(call);

  await call.leave();

  const frames = await listener.socket.received('voice.speaking');
  expect(frames.map((frame) => frame.speakingIds)).toEqual([[maya.id], []]);
});

test('joining another call leaves the first', async () => {
  const trips = await server.host.createRoom('Trips');
  await enter(maya);

  await joinCall(maya, trips.id);

  expect(await callsSeenBy(maya)).toMatchObject([{ conversationId: trips.id }]);
});

test("nobody can end another member's connection", async () => {
  const call = await enter(maya);

  await call.leave(await server.host.connect());

  expect(await call.closeReason()).toBeNull();
});

describe('a call token', () => {
  test('works once', async () => {
    const token = await callTokenFor(maya, server.general.id);
    await enter(maya, { token });

    expect(await (await dial(maya, { token })).closeReason()).toBe('lost');
  });

  test('expires', async () => {
    const token = await callTokenFor(maya, server.general.id);
    await server.advance(CALL_TOKEN_LIFETIME);

    expect(await (await dial(maya, { token })).closeReason()).toBe('lost');
  });

  test('is no good to another member', async () => {
    const token = await callTokenFor(maya, server.general.id);

    expect(await (await dial(server.host, { token })).closeReason()).toBe('lost');
  });
});

describe('a call of 25', () => {
  let earlyToken: string;

  beforeEach(async () => {
    earlyToken = await callTokenFor(server.host, server.general.id);
    await enter(maya);
    for (let count = 2; count <= 25; count += 1) {
      await enter(await server.join(`friend${count}`));
    }
  });

  test('refuses the next person, and says why', async () => {
    const { status, body } = await server.host.post(
      `/conversations/${server.general.id}/call-token`,
    );

    expect(status).toBe(409);
    expect(body.error).toEqual({
      code: 'call_full',
      message: 'This call is full. It holds 25 people.',
    });
  });

  test('refuses someone who got a token before it filled', async () => {
    const call = await dial(server.host, { token: earlyToken });

    expect(await call.closeReason()).toBe('full');
  });

  test('lets one of the 25 reconnect', async () => {
    const call = await enter(maya, { resuming: true });

    expect(await call.closeReason()).toBeNull();
  });
});
