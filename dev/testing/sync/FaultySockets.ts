import type { Server } from 'node:http';
import { WebSocket, WebSocketServer } from 'ws';
import type { Traffic } from './Traffic';

const FIRST_APP_CLOSE_CODE = 4000;

interface Link {
  phone: WebSocket;
  server: WebSocket;
  /** Nothing more reaches the phone, not even the news that the socket has closed. */
  isHalfOpen: boolean;
  /** The server has answered the hello. Until then the link counts as traffic, and is not held. */
  isGreeted: boolean;
}

function nextOrClose(socket: WebSocket, event: 'message' | 'open' | 'pong'): Promise<unknown> {
  return new Promise((resolve) => {
    socket.once('close', resolve).once(event, () => resolve(socket.off('close', resolve)));
  });
}

/** Frames keep their order, so by the pong every earlier one has arrived. */
async function flush(socket: WebSocket): Promise<void> {
  if (socket.readyState !== WebSocket.OPEN) return;
  socket.ping();
  await nextOrClose(socket, 'pong');
}

/** The half of a faulty proxy that carries the phone's socket. */
export class FaultySockets {
  private readonly links = new Set<Link>();

  constructor(
    http: Server,
    private readonly realtimeUrl: string,
    private readonly traffic: Traffic,
    isOnline: () => boolean,
  ) {
    const sockets = new WebSocketServer({ server: http, verifyClient: isOnline });
    sockets.on('connection', (phone) => this.link(phone));
  }

  get isConnected(): boolean {
    const states = [...this.links].map(
      ({ server, isHalfOpen }) => !isHalfOpen && server.readyState === WebSocket.OPEN,
    );
    return states.length > 0 && states.every(Boolean);
  }

  drop(): void {
    for (const link of this.links) this.unlink(link);
  }

  leaveHalfOpen(): void {
    for (const link of this.links) link.isHalfOpen = true;
  }

  holdFrames(): void {
    for (const { server, isGreeted } of this.links) if (isGreeted) server.pause();
  }

  releaseFrames(): void {
    for (const { server } of this.links) server.resume();
  }

  /** Resolves once the phone has every frame that the server has sent so far. */
  async flush(): Promise<void> {
    for (const { phone, server } of this.links) {
      await flush(server);
      await flush(phone);
    }
  }

  private link(phone: WebSocket): void {
    const server = new WebSocket(this.realtimeUrl);
    const link = { phone, server, isHalfOpen: false, isGreeted: false };
    const opened = nextOrClose(server, 'open');
    this.links.add(link);
    void this.traffic.track(nextOrClose(server, 'message'));

    for (const socket of [phone, server]) socket.on('error', () => undefined);
    phone.on('message', (frame: Buffer) => void opened.then(() => server.send(String(frame))));
    phone.on('close', () => this.unlink(link));
    server.on('message', (frame: Buffer) => {
      link.isGreeted = true;
      if (!link.isHalfOpen) phone.send(String(frame));
    });
    server.on('close', (code) => {
      if (link.isHalfOpen) return;
      if (code >= FIRST_APP_CLOSE_CODE) phone.close(code);
      else phone.terminate();
    });
  }

  private unlink(link: Link): void {
    this.links.delete(link);
    link.phone.terminate();
    link.server.terminate();
  }
}
