import { createReadStream, existsSync, statSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MEGABYTE } from '@porchlight/contract';
import { Header, UnpackSync } from 'tar';
import { errorCodeOf } from '../db/errors';
import { HostError } from '../errors';
import { placeOf } from '../modules/attachments/store/FileStore';
import { formatSize, type Job } from './job';
import {
  BLOCK_BYTES,
  DUMP,
  KEY_LIST,
  keyListSchema,
  manifestSchema,
  type Manifest,
} from './layout';

/** Reads only the start, so that a wrong file is refused at once. */
export async function readManifest(path: string): Promise<Manifest> {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    throw new HostError(`There is no file ${path}.`);
  }
  const start = await buffer(createReadStream(path, { end: MEGABYTE }));
  try {
    const { size = 0 } = new Header(start);
    return manifestSchema.parse(
      JSON.parse(start.toString('utf8', BLOCK_BYTES, BLOCK_BYTES + size)),
    );
  } catch {
    throw new HostError(`${path} is not a Porchlight backup.`);
  }
}

async function extract(path: string, folder: string, { report, signal }: Job): Promise<void> {
  const total = formatSize((await stat(path)).size);
  // Synchronous, so that nothing is still being written when a failure removes the folder.
  const unpacker = new UnpackSync({
    cwd: folder,
    strict: true,
    preserveOwner: false,
    filter: (_name, entry) => 'type' in entry && entry.type === 'File',
  });
  unpacker.on('error', (error: Error) => {
    throw error;
  });
  const input = createReadStream(path, { highWaterMark: MEGABYTE, signal });
  for await (const chunk of input as AsyncIterable<Buffer>) {
    unpacker.write(chunk);
    report(`Unpacking ${formatSize(input.bytesRead)} of ${total}`);
  }
  unpacker.end();
}

/** Null if anything is missing. */
async function listedKeys(folder: string): Promise<string[] | null> {
  try {
    const keys = keyListSchema.parse(JSON.parse(await readFile(join(folder, KEY_LIST), 'utf8')));
    const isWhole = [DUMP, ...keys.map(placeOf)].every((name) => existsSync(join(folder, name)));
    return isWhole ? keys : null;
  } catch {
    return null;
  }
}

/** Unpacks a backup into an empty folder, and answers with the keys of the files that it needs. */
export async function unpack(path: string, folder: string, job: Job): Promise<string[]> {
  const damaged = new HostError(`${path} is damaged or cut short: try another copy.`);
  await extract(path, folder, job).catch((error: unknown) => {
    throw errorCodeOf(error)?.startsWith('TAR_') ? damaged : error;
  });
  const keys = await listedKeys(folder);
  if (!keys) throw damaged;
  return keys;
}
