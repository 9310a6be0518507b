import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { inArray, type SQL } from 'drizzle-orm';
import { logFailure } from '../../../config/logger';
import { looseFiles } from '../../../db/schema/attachments';
import type { Needs } from '../../../services';
import { markLoose, unmarkLoose } from './looseFiles';

/** A finished file, and the key that it is to be stored under. */
export interface NewFile {
  key: string;
  path: string;
}

export function withNewKey(path: string): NewFile {
  return { key: randomUUID(), path };
}

/** Where a stored file lies under DATA_DIR, and in a backup. */
export function placeOf(key: string): string {
  return `files/${key.slice(0, 2)}/${key}`;
}

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/**
 * The files under `DATA_DIR/files`. It removes only what it is told to, never what the database
 * merely lacks, so starting the server on the wrong database destroys nothing.
 */
export class FileStore {
  constructor(private readonly needs: Needs<'config' | 'database' | 'events' | 'logger'>) {
    needs.events.on('starting', () => this.removeLoose());
    needs.events.on('filesReleased', ({ storageKeys }) => this.remove(storageKeys));
  }

  /** The key must be one that the server made, never one straight from a request. */
  pathOf(key: string): string {
    return join(this.needs.config.dataDirectory, placeOf(key));
  }

  /**
   * Moves the files in, then runs `record`, which stores what refers to them and calls
   * `unmarkLoose`. If that fails they go again.
   */
  async add<Result>(
    files: NewFile[],
    record: (keys: string[]) => Promise<Result>,
  ): Promise<Result> {
    const keys = files.map((file) => file.key);
    await markLoose(this.needs.database, keys);
    try {
      for (const file of files) await this.moveIn(file);
      return await record(keys);
    } catch (error) {
      // A commit whose answer was lost fails too, and has then unmarked the files that it needs.
      await this.removeLoose(inArray(looseFiles.storageKey, keys)).catch((failure: unknown) =>
        logFailure(this.needs.logger, 'Removing a refused upload', failure),
      );
      throw error;
    }
  }

  /** The phone drops its copy once the message is sent, so ours must outlast a power cut. */
  private async moveIn({ key, path }: NewFile): Promise<void> {
    const destination = this.pathOf(key);
    await flushToDisk(path);
    await mkdir(dirname(destination), { recursive: true, mode: 0o700 });
    await rename(path, destination);
    await flushToDisk(dirname(destination));
  }

  private async remove(keys: string[]): Promise<void> {
    for (const key of keys) await rm(this.pathOf(key), { force: true });
    await unmarkLoose(this.needs.database, keys);
  }

  private async removeLoose(which?: SQL): Promise<void> {
    // The lock waits for a commit that is still under way.
    const rows = await this.needs.database.select().from(looseFiles).where(which).for('update');
    await this.remove(rows.map((row) => row.storageKey));
  }
}
