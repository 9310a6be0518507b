import { sql } from 'drizzle-orm';
import { inTransaction, onlyRow, type Database, type Queries } from '../db/database';
import { attachments } from '../db/schema/attachments';
import { users } from '../db/schema/users';

/** The database at one moment. */
interface Snapshot {
  /** With this, pg_dump reads the same moment. */
  id: string;
  /** Every stored file that it refers to. */
  keys: string[];
}

async function keysInUse(queries: Queries): Promise<string[]> {
  const { storageKey, thumbnailKey } = attachments;
  const files = await queries.select({ storageKey, thumbnailKey }).from(attachments);
  const avatars = await queries.select({ avatarKey: users.avatarKey }).from(users);
  return [...files, ...avatars].flatMap((row) => Object.values(row)).filter((key) => key !== null);
}

/** The snapshot lasts as long as the work, and holds up no write. */
export function withSnapshot<Result>(
  database: Database,
  work: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  return inTransaction(database, async (transaction) => {
    await transaction.execute(sql`set transaction isolation level repeatable read, read only`);
    await transaction.execute(sql`set local idle_in_transaction_session_timeout = 0`);
    const { rows } = await transaction.execute<{ id: string }>(
      sql`select pg_export_snapshot() as id`,
    );
    return work({ id: onlyRow(rows).id, keys: await keysInUse(transaction) });
  });
}
