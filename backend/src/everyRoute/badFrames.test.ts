import { randomUUID } from 'node:crypto';
import { CLOSE_CODES, phoneFrameSchema, type PhoneFrame } from '@porchlight/contract';
import fc from 'fast-check';
import { createFakeRelay } from '../../../dev/standIns/fakeRelay';
import { callTokenFor, dial } from '../../../dev/testing/calls/TestCall';
import { SEARCH, setScene, spoil, wrongValues, type Scene } from '../../../dev/testing/routes';
import { serverForEachTest, TestSocket } from '../../../dev/testing/server';

const FRAME_TYPES = phoneFrameSchema.options.map(({ shape }) => shape.type.value);

const server = serverForEachTest({ relay: createFakeRelay() });
let scene: Scene;
let socket: TestSocket;
let goodFrames: PhoneFrame[];

beforeEach(async () => {
  const { host } = server;
  scene = await setScene(server, host);
  const knock = { id: randomUUID(), toId: host.id };
  await scene.friend.post('/knocks', knock).expect(201);
  const call = await dial(host, scene.roomId);
  const { connectionId } = call;
  const token = await callTokenFor(host, scene.roomId);
  socket = call.socket;
  goodFrames = [
    { type: 'hello', accessToken: host.session.accessToken },
    { type: 'heartbeat' },
    { type: 'knock.reply', id: knock.id, reply: 'here' },
    { type: 'push.listen', after: 0 },
    { type: 'looking', conversationId: scene.roomId },
    { type: 'call.connect', connectionId, token, role: 'voice', muted: false, resuming: false },
    { type: 'call.answer', connectionId, sdp: 'v=0' },
    { type: 'call.state', connectionId, muted: true },
    { type: 'call.leave', connectionId },
  ];
});

function spoiledFrames(type: PhoneFrame['type']) {
  const good = goodFrames.find((frame) => frame.type === type);
  if (!good) throw new Error(`Add a good ${type} frame to this test.`);
  return fc.oneof(...spoil(good, wrongValues(scene))).map((frame) => JSON.stringify(frame));
}

const noFrames = fc.oneof(fc.string(), fc.json(), fc.uint8Array());

async function stillDelivers() {
  const { id } = await scene.friend.send(scene.roomId, 'Still here');
  return (await socket.received('message.created')).some(({ message }) => message.id === id);
}

/** Frames are handled in order, so the answer to a last one shows that all before it are done. */
async function sendAll(frames: (string | Uint8Array)[]) {
  const connectionId = randomUUID();
  for (const frame of frames) socket.raw.send(frame);
  socket.send({ type: 'call.state', connectionId, muted: true });
  while ((await socket.next('call.closed')).connectionId !== connectionId);
}

test.each(FRAME_TYPES)('a malformed %s frame leaves the socket working', async (type) => {
  await sendAll(fc.sample(spoiledFrames(type), SEARCH));

  expect([await stillDelivers(), server.logLines]).toEqual([true, []]);
});

test('what is no frame at all leaves the socket working', async () => {
  await sendAll(fc.sample(noFrames, SEARCH));

  expect([await stillDelivers(), server.logLines]).toEqual([true, []]);
});

test('a malformed first frame closes that socket alone', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(spoiledFrames('hello'), noFrames), async (frame) => {
      const newcomer = await TestSocket.open(server.host.signedIn.server.realtimeUrl);
      newcomer.raw.send(frame);
      expect(await newcomer.closed).toBe(CLOSE_CODES.unauthorized);
    }),
    SEARCH,
  );

  expect([await stillDelivers(), server.logLines]).toEqual([true, []]);
});
