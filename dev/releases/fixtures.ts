import { readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { createSettableClock } from '../standIns/settableClock';
import type { TestServer } from '../testing/server';
import type { PhoneData } from './phoneData';

/** What a release's folder holds beside `database.sql` and `files/`. */
export interface Recording {
  recordedAt: string;
  /** The host and port at which the server ran. */
  address: string;
  resetCode: string;
  /** What the server answered Sam, by path. */
  answers: Record<string, object>;
  phone: PhoneData;
}

export const RELEASES = readdirSync(__dirname).filter((name) => /^\d+\.\d+\.\d+$/.test(name));

export function pathsOf(release: string): Record<'database' | 'files' | 'recording', string> {
  return {
    database: join(__dirname, release, 'database.sql'),
    files: join(__dirname, release, 'files'),
    recording: join(__dirname, release, 'recording.json'),
  };
}

/** The clock for a server that `upgradeFrom` is used on. */
export const releaseClock = createSettableClock(Date.now());

/** Restarts the server on a release's data, at the time of its recording. */
export async function upgradeFrom(release: string, server: TestServer): Promise<Recording> {
  const paths = pathsOf(release);
  const text = readFileSync(paths.recording, 'utf8');
  const { address, recordedAt } = JSON.parse(text) as Recording;

  await server.halt();
  await server.dropTables();
  await server.query(readFileSync(paths.database, 'utf8'));
  await cp(paths.files, join(server.config.dataDirectory, 'files'), { recursive: true });
  releaseClock.set(Date.parse(recordedAt));
  await server.resume();
  server.host = await server.signIn(server.host);

  // A real server keeps its address. This one has whatever port was free.
  return JSON.parse(text.replaceAll(address, new URL(server.url).host)) as Recording;
}
