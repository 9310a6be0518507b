import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer, type Server, type Socket } from 'node:net';
import { createUnframer, frame } from './framing';

export const LOOPBACK = '127.0.0.1';

const MAX_CLIENTS = 400;
/** A live client checks its connection every few seconds. */
const IDLE_TIMEOUT = 30_000;
/** Past this, packets are dropped as UDP would drop them: late sound is no use. */
const MAX_QUEUED_BYTES = 128 * 1024;

/** Each client gets a UDP socket of its own, since the relay tells clients apart by address. */
function bridge(client: Socket, udpPort: number): void {
  const relay = createSocket('udp4');
  const hangUp = (): void => void client.destroy();

  relay.on('error', hangUp);
  relay.on('message', (packet) => {
    if (client.writable && client.writableLength < MAX_QUEUED_BYTES) client.write(frame(packet));
  });
  relay.on('connect', () => {
    client.on(
      'data',
      createUnframer((packet) => relay.send(packet)),
    );
  });
  relay.bind(0, LOOPBACK, () => relay.connect(udpPort, LOOPBACK));

  client.setTimeout(IDLE_TIMEOUT, hangUp);
  client.on('error', hangUp);
  client.on('close', () => relay.close());
}

/** For networks that block UDP: carries packets between TCP clients and the same port's UDP. */
export async function startTcpBridge(port: number, bindAddress?: string): Promise<Server> {
  const server = createServer({ noDelay: true }, (client) => bridge(client, port));
  server.maxConnections = MAX_CLIENTS;
  await once(server.listen(port, bindAddress), 'listening');
  return server;
}
