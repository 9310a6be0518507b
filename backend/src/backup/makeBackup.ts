import { existsSync } from 'node:fs';
import { mkdtemp, open, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { toTime } from '@porchlight/contract';
import { sql } from 'drizzle-orm';
import { version } from '../../package.json';
import { onlyRow } from '../db/database';
import { attachments } from '../db/schema/attachments';
import { HostError } from '../errors';
import { placeOf } from '../modules/attachments/store/FileStore';
import { ArchiveWriter } from './ArchiveWriter';
import { formatSize, type Job } from './job';
import { DUMP, KEY_LIST, MANIFEST, type Manifest } from './layout';
import { runTool } from './postgresTools';
import { withSnapshot } from './snapshot';

/** For each key that has been tried, whether its file was there. */
type Copies = Map<string, boolean>;

interface FileCounts {
  saved: number;
  missing: number;
}

function dumpDatabase(path: string, option: string, { config, signal }: Job): Promise<void> {
  const words = ['--no-password', '--format=custom', `--file=${path}`, option];
  return runTool('pg_dump', words, { databaseUrl: config.databaseUrl, signal });
}

async function copyFiles(
  keys: string[],
  copies: Copies,
  archive: ArchiveWriter,
  job: Job,
): Promise<void> {
  for (const [index, key] of keys.entries()) {
    job.report(`Copying file ${index + 1} of ${keys.length}`);
    const place = placeOf(key);
    copies.set(key, await archive.addFile(place, join(job.config.dataDirectory, place)));
  }
}

/**
 * Copies a snapshot's files, then dumps that snapshot. If a file has gone, it was probably deleted
 * just now, so a newer snapshot takes over and only its new files are copied. A file that the newer
 * one still refers to is really lost.
 */
async function addContents(
  archive: ArchiveWriter,
  dumpPath: string,
  job: Job,
): Promise<FileCounts> {
  const copies: Copies = new Map();
  let dumpedKeys: string[] | null = null;
  while (!dumpedKeys) {
    dumpedKeys = await withSnapshot(job.database, async ({ id, keys }) => {
      const newKeys = keys.filter((key) => !copies.has(key));
      await copyFiles(newKeys, copies, archive, job);
      if (!newKeys.every((key) => copies.get(key))) return null;
      job.report('Copying the database');
      await dumpDatabase(dumpPath, `--snapshot=${id}`, job);
      return keys;
    });
  }
  const savedKeys = dumpedKeys.filter((key) => copies.get(key));
  await archive.addJson(KEY_LIST, savedKeys);
  await archive.addFile(DUMP, dumpPath);
  return { saved: savedKeys.length, missing: dumpedKeys.length - savedKeys.length };
}

async function writeArchive(path: string, dumpPath: string, job: Job): Promise<FileCounts> {
  const migrationCount = await job.database.$count(sql`drizzle.__drizzle_migrations`);
  const manifest: Manifest = { version, migrationCount, madeAt: toTime(job.clock.now()) };
  // A trial, so that trouble with pg_dump shows before hours of copying.
  await dumpDatabase(dumpPath, '--schema-only', job);

  const output = await open(path, 'wx', 0o600);
  try {
    const archive = new ArchiveWriter(output, job);
    await archive.addJson(MANIFEST, manifest);
    const counts = await addContents(archive, dumpPath, job);
    await archive.finish();
    return counts;
  } finally {
    await output.close();
  }
}

function requireFreeName(path: string): void {
  if (existsSync(path)) throw new HostError(`${path} is already there: choose a new file name.`);
  if (!existsSync(dirname(path))) throw new HostError(`There is no folder ${dirname(path)}.`);
}

/** PostgreSQL is often on the same disk, and stops if that fills up even for a moment. */
async function requireRoom(folder: string, { database }: Job): Promise<void> {
  const bytes = sql`pg_database_size(current_database()) + coalesce(sum(${attachments.bytes}), 0)`;
  const rows = await database.select({ bytes: bytes.mapWith(Number) }).from(attachments);
  const neededBytes = onlyRow(rows).bytes;
  const { bavail, bsize } = await statfs(folder);
  const freeBytes = bavail * bsize;
  if (neededBytes > freeBytes) {
    throw new HostError(
      `The backup needs about ${formatSize(neededBytes)}, but ${folder} has ${formatSize(freeBytes)} free: move old backups away.`,
    );
  }
}

/** The file gets its name only once it is whole. It answers with the text to print. */
export async function makeBackup(path: string, job: Job): Promise<string> {
  requireFreeName(path);
  await requireRoom(dirname(path), job);
  const folder = await mkdtemp(`${path}.unfinished-`);
  try {
    const draftPath = join(folder, 'archive');
    const { saved, missing } = await writeArchive(draftPath, join(folder, DUMP), job);
    requireFreeName(path);
    await rename(draftPath, path);

    const size = formatSize((await stat(path)).size);
    const summary = `Saved the database and its files (${saved}) in ${path}, ${size}.`;
    if (missing === 0) return summary;
    return `${summary}\nSome files (${missing}) are not in it, because DATA_DIR ${job.config.dataDirectory} lacks them.`;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
