import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { createConsoleLogger } from '../config/logger';
import { DatabaseLock } from '../db/DatabaseLock';
import { HostError } from '../errors';
import { exitWith } from '../exitWith';
import { MIGRATIONS_FOLDER } from '../paths';
import { bringBack, hasTables } from './bringBack';
import { describeGroup } from './describeGroup';
import type { Job } from './job';
import type { Manifest } from './layout';
import { readManifest } from './readArchive';

function requireKnownVersion({ migrationCount, version }: Manifest): void {
  if (migrationCount > readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).length) {
    throw new HostError(
      `This backup is from a newer Porchlight (${version}): upgrade this server to restore it.`,
    );
  }
}

/** Holding the server's own lock also keeps one from starting halfway through. */
async function lockDatabase({ clock, config, database }: Job): Promise<DatabaseLock> {
  // This tells a database that cannot be reached from one that is in use.
  await database.execute(sql`select 1`);
  const { databaseUrl } = config;
  const lock = new DatabaseLock({
    databaseUrl,
    clock,
    logger: createConsoleLogger(),
    onLost: exitWith,
  });
  await lock.take().catch(() => {
    throw new HostError('The server is still running on this database: stop it before restoring.');
  });
  return lock;
}

async function requireEmptyDatabase(job: Job): Promise<void> {
  if (await hasTables(job)) {
    throw new HostError(
      'The database at DATABASE_URL is not empty: restore into a new one, before the server has started on it.',
    );
  }
}

/** It answers with the text to print. */
export async function restoreBackup(path: string, job: Job): Promise<string> {
  const manifest = await readManifest(path);
  requireKnownVersion(manifest);
  const lock = await lockDatabase(job);
  try {
    await requireEmptyDatabase(job);
    await bringBack(path, job);
    return `Restored the backup of ${manifest.madeAt}. Start the server now.\n\n${await describeGroup(job)}`;
  } finally {
    await lock.release();
  }
}
