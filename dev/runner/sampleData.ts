import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { dropDatabase, ensureDatabase } from '../database';
import { createSampleGroup } from '../sample';
import { TestServer } from '../testing/server/TestServer';
import { DATABASE_NAME } from './settings';

/** Keeps the data of an earlier run. If it is missing or was left half made, makes it anew. */
export async function ensureSampleData(dataFolder: string): Promise<void> {
  const finishedMark = path.join(dataFolder, 'README.txt');
  const isNewDatabase = await ensureDatabase(DATABASE_NAME);
  if (!isNewDatabase && existsSync(finishedMark)) return;

  console.log('Making the sample group…');
  await rm(dataFolder, { recursive: true, force: true });
  await mkdir(dataFolder, { recursive: true });
  await dropDatabase(DATABASE_NAME);
  await ensureDatabase(DATABASE_NAME);

  const server = new TestServer(DATABASE_NAME, { variables: { DATA_DIR: dataFolder } });
  await createSampleGroup((clock) => server.open(clock).then(() => server));
  await server.halt();
  await writeFile(
    finishedMark,
    `These files go with the database ${DATABASE_NAME}. Delete this folder to start both anew.\n`,
  );
}
