import { readdirSync } from 'node:fs';
import type { TestServer } from '../server';

/** The names of all files under the server's temporary DATA_DIR. A stored file's name is its key. */
export function filesOnDisk({ config }: TestServer): string[] {
  const entries = readdirSync(config.dataDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
