import { open, type FileHandle } from 'node:fs/promises';
import { MEGABYTE } from '@porchlight/contract';
import { Header } from 'tar';
import { errorCodeOf } from '../db/errors';
import type { Job } from './job';
import { BLOCK_BYTES } from './layout';

type Content = Iterable<Buffer> | AsyncIterable<Buffer>;

/**
 * Writes a tar file. The library's own packer writes a file's header before it opens the file, so
 * a member who deleted a photo at that moment would break the archive.
 */
export class ArchiveWriter {
  constructor(
    private readonly output: FileHandle,
    private readonly job: Pick<Job, 'clock' | 'signal'>,
  ) {}

  async addJson(name: string, value: unknown): Promise<void> {
    const bytes = Buffer.from(JSON.stringify(value));
    await this.add(name, bytes.length, [bytes]);
  }

  /** Answers whether the file was there. */
  async addFile(name: string, path: string): Promise<boolean> {
    const file = await open(path).catch((error: unknown) => {
      if (errorCodeOf(error) !== 'ENOENT') throw error;
    });
    if (!file) return false;
    try {
      const { size } = await file.stat();
      await this.add(name, size, file.createReadStream({ highWaterMark: MEGABYTE }));
      return true;
    } finally {
      await file.close();
    }
  }

  async finish(): Promise<void> {
    await this.output.appendFile(Buffer.alloc(2 * BLOCK_BYTES));
    await this.output.sync();
  }

  private async add(path: string, size: number, content: Content): Promise<void> {
    const header = Buffer.alloc(BLOCK_BYTES);
    const mtime = new Date(this.job.clock.now());
    new Header({ path, size, mtime, type: 'File', mode: 0o600 }).encode(header);
    await this.output.appendFile(header);
    for await (const chunk of content) {
      this.job.signal.throwIfAborted();
      await this.output.appendFile(chunk);
    }
    await this.output.appendFile(Buffer.alloc(Math.ceil(size / BLOCK_BYTES) * BLOCK_BYTES - size));
  }
}
