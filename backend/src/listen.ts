import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { HOUR, MINUTE, SECOND } from '@porchlight/contract';
import { createApp } from './app';
import { HostError } from './errors';
import { SocketServer } from './realtime/SocketServer';
import type { Services } from './services';

/** How long requests under way may take to finish once the server is stopping. */
const GRACE = 5 * SECOND;

async function bind(server: Server, port: number, address: string): Promise<void> {
  await once(server.listen(port, address), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new HostError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken: stop the program that has it, or set PORT to another.`
        : `Cannot listen at BIND_ADDRESS ${address} and PORT ${port}: ${error.code}.`,
    );
  });
}

/** Serves HTTP and the socket on one port. It answers with the function that stops both. */
export async function listen(services: Services): Promise<() => Promise<void>> {
  const { clock, config } = services;
  const server = createServer(createApp(services));
  // Longer than a proxy keeps an idle connection, so that it never reuses one as we close it.
  server.keepAliveTimeout = 3 * MINUTE;
  // A 100 MB upload from a phone can take far longer than Node's five minutes.
  server.requestTimeout = HOUR;
  await bind(server, config.port, config.bindAddress);

  const sockets = new SocketServer(services);
  server.on('upgrade', (request, stream, head) => sockets.upgrade(request, stream, head));

  return async () => {
    const closed = once(server.close(), 'close');
    // A connection that is busy now must not be kept for reuse once it has answered.
    server.keepAliveTimeout = 1;
    // Node adds a second to that, so a client that never pauses has to be told.
    server.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    sockets.close();
    const stopWaiting = clock.after(GRACE, () => server.closeAllConnections());
    await closed;
    stopWaiting();
  };
}
