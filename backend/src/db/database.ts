import { MINUTE, SECOND } from '@porchlight/contract';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type ClientConfig, type PoolClient } from 'pg';

/** The pool, or one connection inside a transaction. */
export type Queries = NodePgDatabase & { $client: Pool | PoolClient };
export type Database = NodePgDatabase & { $client: Pool };

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function connectionOptions(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
    // The system would wait two hours before asking whether a silent connection is alive.
    keepAliveInitialDelayMillis: 10 * SECOND,
  };
}

export function openDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    ...connectionOptions(databaseUrl),
    // Otherwise the first message after ten quiet seconds would wait for a new connection.
    min: 1,
    // PostgreSQL overestimates small tables, and would spend 50 ms compiling a 1 ms query.
    options: '-c jit=off',
    // A transaction whose connection died unnoticed would hold the writer's counter for hours.
    idle_in_transaction_session_timeout: MINUTE,
  });
  // A broken connection fails its query and is replaced. Unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Unlike Drizzle's own transaction, this one has `$client`, which prepared SQL needs. */
export async function inTransaction<Result>(
  database: Database,
  work: (transaction: Queries) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const connection = drizzle(client, DRIZZLE_OPTIONS);
    return await connection.transaction(() => work(connection));
  } finally {
    client.release();
  }
}

/** For a query that cannot come back empty, such as an insert with `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('A query that must return a row returned none.');
  return row;
}
