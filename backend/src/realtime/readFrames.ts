import { parseJson, phoneFrameSchema, TaskQueue, type PhoneFrame } from '@porchlight/contract';
import type { WebSocket } from 'ws';

/** A socket that sends faster than its frames are handled is paused. */
const MOST_WAITING = 16;

/**
 * Hands over one frame at a time, and `undefined` for one that cannot be read. Node's `events.on`
 * would do the same, but it keeps 32 KB of queues for each socket.
 */
export function readFrames(
  socket: WebSocket,
  handle: (frame: PhoneFrame | undefined) => Promise<void>,
): void {
  const turns = new TaskQueue();
  let waiting = 0;
  socket.on('message', (data: Buffer) => {
    waiting += 1;
    if (waiting > MOST_WAITING) socket.pause();
    void turns.run(async () => {
      await handle(phoneFrameSchema.safeParse(parseJson(String(data))).data);
      waiting -= 1;
      if (waiting === 0 && socket.isPaused) socket.resume();
    });
  });
}
