import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import {
  CLOSE_CODES,
  KEEPALIVE_INTERVAL,
  SECOND,
  type Cancel,
  type PhoneFrame,
} from '@porchlight/contract';
import { WebSocket, WebSocketServer } from 'ws';
import { logFailure } from '../config/logger';
import { Refusal } from '../errors';
import type { Needs } from '../services';
import { formatCursor } from '../writer/cursor';
import { Connection } from './Connection';
import { readFrames } from './readFrames';

const HELLO_TIMEOUT = 10 * SECOND;
const MAX_FRAME_BYTES = 64 * 1024;

function closeCodeFor(error: unknown): number {
  if (!(error instanceof Refusal)) return CLOSE_CODES.unavailable;
  return error.code === 'removed' ? CLOSE_CODES.removed : CLOSE_CODES.unauthorized;
}

/** Takes sockets at `/realtime`, checks their hello, and hands them to the hub. */
export class SocketServer {
  private readonly stopKeepalive: Cancel;
  private readonly sockets = new WebSocketServer({
    noServer: true,
    path: '/realtime',
    maxPayload: MAX_FRAME_BYTES,
  });

  constructor(private readonly needs: Needs<'clock' | 'hub' | 'logger' | 'sessions' | 'writer'>) {
    this.stopKeepalive = needs.clock.every(KEEPALIVE_INTERVAL, () => {
      for (const connection of needs.hub.connections) connection.keepAlive();
    });
  }

  upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): void {
    this.sockets.handleUpgrade(request, stream, head, (socket) => {
      // ws closes a socket that breaks the protocol, and there is no more to do about it.
      socket.on('error', () => undefined);
      this.serve(socket, stream);
    });
  }

  close(): void {
    this.stopKeepalive();
    this.needs.hub.close(() => true, CLOSE_CODES.unavailable);
    // A phone that has vanished would never answer the close, and would hold up the stop.
    for (const socket of this.sockets.clients) socket.terminate();
    this.sockets.close();
  }

  private serve(socket: WebSocket, stream: Duplex): void {
    const stopWaiting = this.needs.clock.after(HELLO_TIMEOUT, () =>
      socket.close(CLOSE_CODES.noHello),
    );
    socket.once('close', stopWaiting);

    let connection: Connection | undefined;
    readFrames(socket, async (frame) => {
      if (connection) return this.dispatch(frame, connection);
      // A socket gets one try at its hello.
      if (socket.readyState !== WebSocket.OPEN) return;
      stopWaiting();
      try {
        connection = await this.greet(frame, socket, stream);
      } catch (error) {
        socket.close(closeCodeFor(error));
      }
    });
  }

  private async greet(
    frame: PhoneFrame | undefined,
    socket: WebSocket,
    stream: Duplex,
  ): Promise<Connection> {
    const { hub, sessions, writer } = this.needs;
    if (frame?.type !== 'hello') throw new Refusal('unauthorized', 'Say hello first.');
    const { userId, sessionId } = await sessions.authenticate(frame.accessToken);

    const connection = new Connection(userId, sessionId, socket, stream);
    if (socket.readyState === WebSocket.OPEN) {
      // Both in one tick, so that no change falls between the cursor and the first frame.
      connection.send({ type: 'ready', cursor: formatCursor(writer.cursor) });
      hub.add(connection);
      socket.once('close', () => hub.remove(connection));
    }
    return connection;
  }

  /** A frame that this server does not know is passed over, since it may be from a newer app. */
  private async dispatch(frame: PhoneFrame | undefined, connection: Connection): Promise<void> {
    if (!frame) return;
    try {
      await this.needs.hub.receive(frame, connection);
    } catch (error) {
      if (error instanceof Refusal) return;
      logFailure(this.needs.logger, `A ${frame.type} frame`, error);
    }
  }
}
