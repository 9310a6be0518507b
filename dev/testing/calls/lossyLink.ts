import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import type { Route } from './page/route';

const HOST = '127.0.0.1';
const LOSE_ONE_IN = 20;

export interface LossyLink {
  route: Route;
  close: () => void;
}

/** A way to the relay's port that loses one packet in twenty. */
export async function openLossyLink(relayPort: number): Promise<LossyLink> {
  const front = createSocket('udp4').bind(0, HOST);
  const backs = new Map<number, Socket>();
  let count = 0;

  function pass(socket: Socket, packet: Buffer, port: number): void {
    count += 1;
    if (count % LOSE_ONE_IN !== 0) socket.send(packet, port, HOST);
  }

  function openBack(clientPort: number): Socket {
    const back = createSocket('udp4', (packet) => pass(front, packet, clientPort)).bind(0, HOST);
    backs.set(clientPort, back);
    return back;
  }

  front.on('message', (packet, { address, port }) => {
    if (address === HOST) pass(backs.get(port) ?? openBack(port), packet, relayPort);
  });
  await once(front, 'listening');
  return {
    route: { protocol: 'udp', via: { host: HOST, port: front.address().port } },
    close: () => [front, ...backs.values()].forEach((socket) => socket.close()),
  };
}
