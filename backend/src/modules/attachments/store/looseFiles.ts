import { sql } from 'drizzle-orm';
import type { Queries } from '../../../db/database';
import { looseFiles } from '../../../db/schema/attachments';

// The keys go as one array, as a deleted account can have more files than a query has parameters.

/** Call it in the transaction that lets go of the files, and emit `filesReleased` afterwards. */
export async function markLoose(queries: Queries, storageKeys: string[]): Promise<void> {
  if (storageKeys.length === 0) return;
  await queries.insert(looseFiles).select(sql`select unnest(${sql.param(storageKeys)}::text[])`);
}

/** Call it in the transaction that stores the row which refers to the files. */
export async function unmarkLoose(queries: Queries, storageKeys: string[]): Promise<void> {
  if (storageKeys.length === 0) return;
  await queries
    .delete(looseFiles)
    .where(sql`${looseFiles.storageKey} = any(${sql.param(storageKeys)})`);
}
