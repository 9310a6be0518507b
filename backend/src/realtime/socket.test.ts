import { CLOSE_CODES, HOUR, KEEPALIVE_INTERVAL, SECOND } from '@porchlight/contract';
import { serverForEachTest, TestSocket } from '../../../dev/testing/server';

const DROPPED = 1006;
const TOO_BIG = 1009;

const server = serverForEachTest({ variables: { WRITES_PER_MINUTE: '10000' } });

const open = () => TestSocket.open(server.host.signedIn.server.realtimeUrl);

async function expectLive(socket: TestSocket, sender = server.host) {
  const message = await sender.send(server.general.id, 'Still there?');
  expect((await socket.next('message.created')).message).toEqual(message);
}

test('a hello is answered with a cursor', async () => {
  const socket = await server.host.connect();

  expect(socket.frames[0]).toEqual({ type: 'ready', cursor: expect.any(String) });
});

test('a socket hears nothing before its hello', async () => {
  const socket = await open();

  await server.host.send(server.general.id, 'Hello');
  await socket.roundTrip();

  expect(socket.frames).toEqual([]);
});

test('a socket has ten seconds to say hello', async () => {
  const socket = await open();

  server.clock.advance(10 * SECOND - 1);
  await socket.roundTrip();
  expect(socket.isReading).toBe(true);
  server.clock.advance(1);
  expect(await socket.closed).toBe(CLOSE_CODES.noHello);
});

test.each(['{"type":"hello","accessToken":"wrong"}', '{"type":"heartbeat"}', 'null', '{'])(
  'a socket that starts with %s is closed',
  async (text) => {
    const socket = await open();

    socket.raw.send(text);

    expect([await socket.closed, socket.frames]).toEqual([CLOSE_CODES.unauthorized, []]);
  },
);

test('an expired token opens no socket', async () => {
  server.clock.shift(HOUR);
  const socket = await open();

  socket.send({ type: 'hello', accessToken: server.host.session.accessToken });

  expect(await socket.closed).toBe(CLOSE_CODES.unauthorized);
});

test('an open socket outlives its token', async () => {
  const socket = await server.host.connect();

  await server.advance(HOUR + KEEPALIVE_INTERVAL);

  await expectLive(socket, await server.signIn(server.host));
});

test('there is no socket at any other path', async () => {
  await expect(TestSocket.open(`${server.url}/members`)).rejects.toThrow('400');
});

test('frames that the server does not know are passed over', async () => {
  const socket = await server.host.connect();

  for (const frame of ['{"type":"wave"}', '{', Buffer.from([255])]) socket.raw.send(frame);
  await socket.roundTrip();

  await expectLive(socket);
});

test('a flood of frames is read to its end', async () => {
  const socket = await server.host.connect();

  for (let count = 0; count < 500; count++) socket.raw.send('a'.repeat(1000));
  socket.send({ type: 'heartbeat' });

  expect((await socket.next('presence')).presence.state).toBe('around');
});

test('a huge frame closes its own socket and no other', async () => {
  const [loud, quiet] = [await server.host.connect(), await server.host.connect()];

  loud.raw.send('a'.repeat(100_000));

  expect(await loud.closed).toBe(TOO_BIG);
  await expectLive(quiet);
});

test('a keepalive comes every 25 seconds', async () => {
  const socket = await server.host.connect();

  await server.advance(75 * SECOND);

  expect(await socket.received('keepalive')).toEqual(Array(3).fill({ type: 'keepalive' }));
});

test('a phone that has vanished is dropped when it misses a ping', async () => {
  const socket = await server.host.connect();
  socket.raw.pause();

  await server.advance(2 * KEEPALIVE_INTERVAL);
  socket.raw.resume();

  expect(await socket.closed).toBe(DROPPED);
});

test('a socket that stops reading is dropped, and one that reads misses nothing', async () => {
  const [stuck, reading] = [await server.host.connect(), await server.host.connect()];
  const sendLongest = () => server.host.send(server.general.id, '🍕'.repeat(4000));
  stuck.raw.pause();

  // 16 MB in all, because the system's own buffers take the first few.
  for (let round = 0; round < 50; round++)
    await Promise.all(Array.from({ length: 20 }, sendLongest));
  stuck.raw.resume();

  expect(await stuck.closed).toBe(DROPPED);
  expect(await reading.received('message.created')).toHaveLength(1000);
});

test('a server that stops tells its sockets to come back later', async () => {
  const socket = await server.host.connect();

  await server.halt();

  expect(await socket.closed).toBe(CLOSE_CODES.unavailable);
});
