import type { Server as HttpServer } from 'node:http';
import { CLOSE_CODES, type PhoneFrame, type ServerFrame } from '@porchlight/contract';
import { WebSocketServer } from 'ws';

export const FAKE_CURSOR = 'cursor';

/** A socket server that answers a hello with `ready`, and otherwise says only what it is told to. */
export class ScriptedSocket {
  /** What the app has sent, oldest first. */
  readonly received: PhoneFrame[] = [];
  /** A hello with a token that fails this is closed as unauthorized. */
  acceptsToken: (accessToken: string) => boolean = () => true;
  private readonly sockets: WebSocketServer;

  constructor(server: HttpServer) {
    this.sockets = new WebSocketServer({ server, path: '/realtime' });
    this.sockets.on('connection', (socket) =>
      socket.on('message', (data: Buffer) => {
        const frame = JSON.parse(String(data)) as PhoneFrame;
        this.received.push(frame);
        if (frame.type !== 'hello') return;
        if (!this.acceptsToken(frame.accessToken)) socket.close(CLOSE_CODES.unauthorized);
        else socket.send(JSON.stringify({ type: 'ready', cursor: FAKE_CURSOR }));
      }),
    );
  }

  play(...frames: ServerFrame[]): void {
    for (const socket of this.sockets.clients) {
      for (const frame of frames) socket.send(JSON.stringify(frame));
    }
  }

  close(code: number): void {
    for (const socket of this.sockets.clients) socket.close(code);
  }

  drop(): void {
    for (const socket of this.sockets.clients) socket.terminate();
  }
}
