import { open, type FileHandle } from 'node:fs/promises';
import { setTimeout as rest } from 'node:timers/promises';
import { TaskQueue } from '@porchlight/contract';

export const STEP_BYTES = 256 * 1024;
/** It holds all uploads together to about 25 MB a second, which is more than a phone sends. */
const REST_MILLISECONDS = 10;
/** How far writing may run ahead of a flush, so that a slow disk gets fewer and larger ones. */
const MOST_STEPS_AHEAD = 16;

/** With no position, it appends. */
export type WriteChunk = (data: Uint8Array, position?: number) => Promise<void>;

/** These turns share out the real disk, so they span the process and follow no `Clock`. */
const diskTurns = new TaskQueue();

/** A disk that is filling up takes part of a write, and reports its error on the rest. */
async function writeWhole(file: FileHandle, data: Uint8Array, position?: number): Promise<void> {
  const { bytesWritten } = await file.write(data, 0, data.length, position);
  if (bytesWritten === data.length) return;
  const nextPosition = position === undefined ? undefined : position + bytesWritten;
  await writeWhole(file, data.subarray(bytesWritten), nextPosition);
}

/** Flushes a file in the background, one flush at a time. */
class Flusher {
  private latest = Promise.resolve();
  /** Null when no flush is under way. */
  private stepsAhead: number | null = null;

  constructor(private readonly file: FileHandle) {}

  async afterStep(): Promise<void> {
    if (this.stepsAhead !== null && this.stepsAhead < MOST_STEPS_AHEAD) {
      this.stepsAhead += 1;
      return;
    }
    await this.finish();
    this.stepsAhead = 0;
    this.latest = this.file.datasync().finally(() => (this.stepsAhead = null));
    // A failure is thrown by the next `finish`, and must not count as unhandled until then.
    this.latest.catch(() => undefined);
  }

  finish(): Promise<void> {
    return this.latest;
  }
}

/**
 * Creates a file that reaches the disk a little at a time, with gaps left for chat. Flushed all at
 * once, 100 MB would hold up PostgreSQL's commits, and so every message, until the disk had it.
 */
export async function writeSteadily(
  path: string,
  fill: (write: WriteChunk) => Promise<void>,
): Promise<void> {
  const file = await open(path, 'w');
  const flusher = new Flusher(file);
  let bytesInStep = 0;
  try {
    await fill(async (data, position) => {
      await writeWhole(file, data, position);
      bytesInStep += data.length;
      if (bytesInStep < STEP_BYTES) return;
      bytesInStep = 0;
      await flusher.afterStep();
      await diskTurns.run(() => rest(REST_MILLISECONDS));
    });
    await flusher.finish();
  } finally {
    await file.close();
  }
}
