import { once } from 'node:events';
import type { FrameOfType, PhoneFrame, ServerFrame } from '@porchlight/contract';
import { WebSocket } from 'ws';

type FrameType = ServerFrame['type'];

/** A socket that keeps every frame, so that a test can ask for one after it has come. */
export class TestSocket {
  readonly frames: ServerFrame[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  private readonly taken = new Set<ServerFrame>();

  private constructor(readonly raw: WebSocket) {
    raw.on('message', (data: Buffer) => this.frames.push(JSON.parse(String(data)) as ServerFrame));
    this.closed = new Promise((resolve) => raw.once('close', resolve));
  }

  /** Opens it without saying hello. */
  static async open(realtimeUrl: string): Promise<TestSocket> {
    const socket = new TestSocket(new WebSocket(realtimeUrl));
    await once(socket.raw, 'open');
    return socket;
  }

  get isReading(): boolean {
    return this.raw.readyState === WebSocket.OPEN && !this.raw.isPaused;
  }

  send(frame: PhoneFrame): void {
    this.raw.send(JSON.stringify(frame));
  }

  /** The earliest frame of this type that `next` has not yet given, waiting for it if need be. */
  async next<Type extends FrameType>(type: Type): Promise<FrameOfType<ServerFrame, Type>> {
    for (;;) {
      const frame = this.ofType(type).find((candidate) => !this.taken.has(candidate));
      if (frame) {
        this.taken.add(frame);
        return frame;
      }
      if (this.raw.readyState === WebSocket.CLOSED) throw new Error(`Closed before any ${type}.`);
      await this.until('message');
    }
  }

  /** Every frame of these types that the server has sent so far. Use it to show that none was. */
  async received<Type extends FrameType>(
    ...types: Type[]
  ): Promise<FrameOfType<ServerFrame, Type>[]> {
    await this.roundTrip();
    return this.ofType(...types);
  }

  /** Frames keep their order, so by the pong everything sent before it has arrived. */
  async roundTrip(): Promise<void> {
    if (!this.isReading) return;
    this.raw.ping();
    await this.until('pong');
  }

  async close(): Promise<void> {
    this.raw.close();
    await this.closed;
  }

  private ofType<Type extends FrameType>(...types: Type[]): FrameOfType<ServerFrame, Type>[] {
    return this.frames.filter((frame): frame is FrameOfType<ServerFrame, Type> =>
      types.some((type) => type === frame.type),
    );
  }

  private until(event: 'message' | 'pong'): Promise<void> {
    return new Promise((resolve) => {
      const finish = (): void => {
        this.raw.off(event, finish).off('close', finish);
        resolve();
      };
      this.raw.on(event, finish).on('close', finish);
    });
  }
}
