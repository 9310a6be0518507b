import { open, type FileHandle } from 'node:fs/promises';
import { setTimeout as rest } from 'node:timers/promises';
import { Turns } from '../Turns';

export const FLUSH_BYTES = 256 * 1024;
const REST_MILLISECONDS = 4;

/** With no position, it appends. */
export type WriteChunk = (data: Uint8Array, position?: number) => Promise<void>;

/** These turns share out the real disk, so they span the process and follow no `Clock`. */
const diskTurns = new Turns();

function flush(file: FileHandle): Promise<void> {
  return diskTurns.take(async () => {
    await file.datasync();
    await rest(REST_MILLISECONDS);
  });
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
  let unflushedBytes = 0;

  const write: WriteChunk = async (data, position) => {
    const { bytesWritten } = await file.write(data, 0, data.length, position);
    if (bytesWritten < data.length) {
      throw Object.assign(new Error('The disk took only part of a write.'), { code: 'ENOSPC' });
    }
    unflushedBytes += bytesWritten;
    if (unflushedBytes < FLUSH_BYTES) return;
    unflushedBytes = 0;
    await flush(file);
  };
  await fill(write).finally(() => file.close());
}
