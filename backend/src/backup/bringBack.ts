import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'drizzle-orm';
import { placeOf } from '../modules/attachments/store/FileStore';
import type { Job } from './job';
import { DUMP } from './layout';
import { runTool } from './postgresTools';
import { unpack } from './readArchive';

const TAKE_LOAD_LOCK = "select pg_advisory_xact_lock(hashtext('porchlight restore'))";
const CHANGE_EPOCH = 'update public.server_state set epoch = gen_random_uuid()';

export async function hasTables({ database }: Job): Promise<boolean> {
  return (await database.$count(sql`pg_stat_user_tables`)) > 0;
}

function destinationOf(key: string, { config }: Job): string {
  return join(config.dataDirectory, placeOf(key));
}

async function moveFilesIn(keys: string[], folder: string, job: Job): Promise<void> {
  for (const [index, key] of keys.entries()) {
    job.report(`Placing file ${index + 1} of ${keys.length}`);
    job.signal.throwIfAborted();
    const destination = destinationOf(key, job);
    await mkdir(dirname(destination), { recursive: true, mode: 0o700 });
    await rename(join(folder, placeOf(key)), destination);
  }
}

/** Through psql, so that the data and its new epoch arrive in one transaction. */
async function loadDatabase(folder: string, { config, report, signal }: Job): Promise<void> {
  report('Loading the database');
  const options = { databaseUrl: config.databaseUrl, signal };
  const script = `--file=${join(folder, 'database.sql')}`;
  await runTool('pg_restore', ['--no-owner', '--no-acl', script, join(folder, DUMP)], options);
  const allOrNothing = ['--single-transaction', '--set=ON_ERROR_STOP=1'];
  const steps = [`--command=${TAKE_LOAD_LOCK}`, script, `--command=${CHANGE_EPOCH}`];
  await runTool('psql', ['--no-psqlrc', '--no-password', ...allOrNothing, ...steps], options);
}

/** psql may have been ended with its commit on the way. Taking its lock waits for the outcome. */
async function wasLoaded(job: Job): Promise<boolean> {
  await job.database.execute(TAKE_LOAD_LOCK);
  return hasTables(job);
}

async function placeOrUndo(keys: string[], folder: string, job: Job): Promise<void> {
  // A key's bytes never change, so a file that is already there stays.
  const newKeys = keys.filter((key) => !existsSync(destinationOf(key, job)));
  try {
    await moveFilesIn(newKeys, folder, job);
    await loadDatabase(folder, job);
  } catch (error) {
    if (await wasLoaded(job)) return;
    for (const key of newKeys) await rm(destinationOf(key, job), { force: true });
    throw error;
  }
}

/** Fills an empty database, and DATA_DIR. The files go first, so the data never lacks them. */
export async function bringBack(path: string, job: Job): Promise<void> {
  // The server empties this folder at each start, so even a power cut leaves nothing there for long.
  const incoming = join(job.config.dataDirectory, 'incoming');
  await mkdir(incoming, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(incoming, 'restore-'));
  try {
    await placeOrUndo(await unpack(path, folder, job), folder, job);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
