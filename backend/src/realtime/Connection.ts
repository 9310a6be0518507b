import type { Duplex } from 'node:stream';
import type { ServerFrame } from '@porchlight/contract';
import type { WebSocket } from 'ws';

/** A phone this far behind has stopped reading. It catches up when it connects again. */
const MAX_UNSENT_BYTES = 2 * 1024 * 1024;

export function serialize(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

/** One socket that has said a valid hello. */
export class Connection {
  private hasAnsweredPing = true;

  constructor(
    readonly userId: string,
    readonly sessionId: string,
    private readonly socket: WebSocket,
    private readonly stream: Duplex,
  ) {
    socket.on('pong', () => {
      this.hasAnsweredPing = true;
    });
  }

  send(frame: ServerFrame): void {
    this.sendSerialized(serialize(frame));
  }

  sendSerialized(frame: Buffer): void {
    if (this.stream.writableCorked === 0) this.startBurst();
    this.socket.send(frame, { binary: false });
  }

  /** Drops the socket if it did not answer the last ping, and otherwise pings it again. */
  keepAlive(): void {
    if (!this.hasAnsweredPing) {
      this.socket.terminate();
      return;
    }
    this.hasAnsweredPing = false;
    this.send({ type: 'keepalive' });
    this.socket.ping();
  }

  close(code: number): void {
    this.socket.close(code);
  }

  /** Frames sent in one tick leave in one system call, which is most of a broadcast's cost. */
  private startBurst(): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    this.stream.cork();
    process.nextTick(() => this.stream.uncork());
  }
}
