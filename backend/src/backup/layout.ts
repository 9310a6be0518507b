import { idSchema } from '@porchlight/contract';
import { z } from 'zod';

// A backup holds, in order: the manifest, the stored files as they lie under DATA_DIR, the list of
// their keys, and the dump. So its first bytes say what it is, and one that was cut short anywhere
// lacks its dump.

export const MANIFEST = 'porchlight.json';
export const KEY_LIST = 'files.json';
export const DUMP = 'database.dump';

/** A tar file is made of blocks of this size. */
export const BLOCK_BYTES = 512;

export const manifestSchema = z.object({
  version: z.string(),
  migrationCount: z.int(),
  madeAt: z.iso.datetime(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const keyListSchema = z.array(idSchema);
