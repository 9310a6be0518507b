import { createSocket, type Socket as UdpSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect, type Server, type Socket } from 'node:net';
import { freePort } from '../../../../dev/testing/freePort';
import { frame } from './framing';
import { LOOPBACK, startTcpBridge } from './tcpBridge';

const clients: Socket[] = [];
let port: number;
let udp: UdpSocket;
let bridge: Server;

beforeEach(async () => {
  port = await freePort();
  udp = createSocket('udp4').bind(port, LOOPBACK);
  bridge = await startTcpBridge(port, LOOPBACK);
});

afterEach(async () => {
  for (const client of clients.splice(0)) client.destroy();
  udp.close();
  await once(bridge.close(), 'close');
});

async function sendFromNewClient(text: string) {
  const client = connect(port, LOOPBACK);
  clients.push(client);
  client.write(frame(Buffer.from(text)));
  const [packet, sender] = await once(udp, 'message');
  return { client, arrived: String(packet), udpPort: sender.port };
}

test('a packet sent over TCP arrives over UDP', async () => {
  expect((await sendFromNewClient('hello')).arrived).toBe('hello');
});

test('an answer goes back to the client that it is meant for', async () => {
  const maya = await sendFromNewClient('from Maya');
  await sendFromNewClient('from Theo');

  udp.send('for Maya', maya.udpPort, LOOPBACK);

  expect(await once(maya.client, 'data')).toEqual([frame(Buffer.from('for Maya'))]);
});

test('a client that resets its connection does not disturb the next', async () => {
  (await sendFromNewClient('hello')).client.resetAndDestroy();

  expect((await sendFromNewClient('still there?')).arrived).toBe('still there?');
});
