import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Preview {
  url: string;
  stop: () => Promise<void>;
}

/** Port 0 takes any free port. */
export async function listenOnLoopback(server: Server, port: number): Promise<Preview> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
