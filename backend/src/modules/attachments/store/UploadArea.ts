import { randomUUID } from 'node:crypto';
import { mkdir, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { MEGABYTE } from '@porchlight/contract';
import { HostError, Refusal } from '../../../errors';
import type { Needs } from '../../../services';

/** What uploads leave free, so that PostgreSQL on the same disk can go on storing text. */
export const SPARE_BYTES = 512 * MEGABYTE;

type Work<Result> = (folder: string) => Promise<Result>;

/** `DATA_DIR/incoming`, where each upload has a folder that lasts only as long as its request. */
export class UploadArea {
  private readonly root: string;
  private readonly underWay = new Set<Promise<unknown>>();
  private promisedBytes = 0;

  constructor(private readonly needs: Needs<'config' | 'logger'>) {
    this.root = join(needs.config.dataDirectory, 'incoming');
  }

  /** Clears away what a crash has left. */
  async open(): Promise<void> {
    await rm(this.root, { recursive: true, force: true })
      .then(() => mkdir(this.root, { recursive: true, mode: 0o700 }))
      .catch(({ code }: NodeJS.ErrnoException) => {
        throw new HostError(
          `Cannot write to DATA_DIR ${this.needs.config.dataDirectory}: ${code}.`,
        );
      });
  }

  /** Waits for the uploads under way. */
  async finish(): Promise<void> {
    await Promise.allSettled(this.underWay);
  }

  /** Gives `work` an empty folder, if the disk has room for an upload of this size. */
  withFolder<Result>(uploadBytes: number, work: Work<Result>): Promise<Result> {
    // The upload and its cleaned copy lie side by side for a moment.
    const neededBytes = 2 * uploadBytes;
    const result = this.runInFolder(neededBytes, work);
    this.underWay.add(result);
    return result.finally(() => this.underWay.delete(result));
  }

  private async promiseRoom(bytes: number): Promise<void> {
    const { bavail, bsize } = await statfs(this.root);
    if (bavail * bsize - this.promisedBytes - bytes < SPARE_BYTES) {
      this.needs.logger.warn('An upload was refused: the disk that holds DATA_DIR is nearly full.');
      throw new Refusal('disk_full', 'The server has no room for more files. Tell your host.');
    }
    this.promisedBytes += bytes;
  }

  private async runInFolder<Result>(bytes: number, work: Work<Result>): Promise<Result> {
    const folder = join(this.root, randomUUID());
    await this.promiseRoom(bytes);
    try {
      await mkdir(folder);
      return await work(folder);
    } finally {
      this.promisedBytes -= bytes;
      // A cut-off upload may be creating its file just as the folder goes, hence the retries.
      await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    }
  }
}
