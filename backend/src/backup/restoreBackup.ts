import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { createConsoleLogger } from '../config/logger';
import { DatabaseLock } from '../db/DatabaseLock';
import { HostError } from '../errors';
import { exitWith } from '../exitWith';
import { MIGRATIONS_FOLDER } from '../paths';
import { describeGroup } from './describeGroup';
import type { Job } from './job';
import { DUMP, placeOf, type Manifest } from './layout';
import { runTool } from './postgresTools';
import { readManifest, unpack } from './readArchive';

const CHANGE_EPOCH = 'update public.server_state set epoch = gen_random_uuid()';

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

async function requireEmptyDatabase({ database }: Job): Promise<void> {
  if ((await database.$count(sql`pg_stat_user_tables`)) > 0) {
    throw new HostError(
      'The database at DATABASE_URL is not empty: restore into a new one, before the server has started on it.',
    );
  }
}

/** A key's bytes never change, so a file that is already there stays. If `work` fails, the rest go again. */
async function withFilesMovedIn(
  keys: string[],
  folder: string,
  job: Job,
  work: () => Promise<void>,
): Promise<void> {
  const movedPaths: string[] = [];
  try {
    for (const [index, key] of keys.entries()) {
      job.report(`Placing file ${index + 1} of ${keys.length}`);
      job.signal.throwIfAborted();
      const destination = join(job.config.dataDirectory, placeOf(key));
      if (existsSync(destination)) continue;
      await mkdir(dirname(destination), { recursive: true, mode: 0o700 });
      await rename(join(folder, placeOf(key)), destination);
      movedPaths.push(destination);
    }
    await work();
  } catch (error) {
    for (const path of movedPaths) await rm(path, { force: true });
    throw error;
  }
}

/** Through psql, so that the data and its new epoch arrive in one transaction. */
async function loadDatabase(folder: string, { config, report, signal }: Job): Promise<void> {
  report('Loading the database');
  const options = { databaseUrl: config.databaseUrl, signal };
  const script = `--file=${join(folder, 'database.sql')}`;
  await runTool('pg_restore', ['--no-owner', '--no-acl', script, join(folder, DUMP)], options);
  const allOrNothing = ['--single-transaction', '--set=ON_ERROR_STOP=1'];
  const words = [
    '--no-psqlrc',
    '--no-password',
    ...allOrNothing,
    script,
    `--command=${CHANGE_EPOCH}`,
  ];
  await runTool('psql', words, options);
}

async function bringBack(path: string, job: Job): Promise<void> {
  // The server empties this folder at each start, so even a power cut leaves nothing there for long.
  const incoming = join(job.config.dataDirectory, 'incoming');
  await mkdir(incoming, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(incoming, 'restore-'));
  try {
    const keys = await unpack(path, folder, job);
    await withFilesMovedIn(keys, folder, job, () => loadDatabase(folder, job));
  } finally {
    await rm(folder, { recursive: true, force: true });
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
