import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { HostError } from '../backend/src/errors';

/** On Linux, stock PostgreSQL trusts the system user on its socket but wants a password over TCP. */
function defaultServerUrl(): string {
  const user = encodeURIComponent(userInfo().username);
  const socket = process.platform === 'linux' ? '?host=/var/run/postgresql' : '';
  return `postgres://${user}@localhost/postgres${socket}`;
}

/** Development and tests make databases of their own on this server, and leave the named one be. */
const SERVER_URL = process.env.DATABASE_URL || defaultServerUrl();

export function databaseUrl(name: string): string {
  // A URL parser refuses PostgreSQL's socket form, postgres://user@/name?host=/path.
  return SERVER_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export function scratchDatabaseName(): string {
  return `porchlight_test_${randomBytes(6).toString('hex')}`;
}

function explain(error: NodeJS.ErrnoException, { host, port, user }: Client): string {
  if (error.syscall || error.code === 'ECONNREFUSED') {
    return `PostgreSQL does not answer at ${host}:${port}, so start it or set DATABASE_URL to its address.`;
  }
  if (error.code === '28000') {
    return `PostgreSQL refuses the role "${user}", so run "createuser -d ${user}" as its administrator or set DATABASE_URL.`;
  }
  if (error.code === '42501') {
    return `The role "${user}" may not create databases, so give it CREATEDB or set DATABASE_URL to a role that has it.`;
  }
  return `PostgreSQL at ${host}:${port} said "${error.message}", so check DATABASE_URL.`;
}

async function administer<Result>(work: (client: Client) => Promise<Result>): Promise<Result> {
  const client = new Client({ connectionString: SERVER_URL, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    throw error instanceof Error ? new HostError(explain(error, client)) : error;
  } finally {
    await client.end();
  }
}

/** Answers whether it had to be created. */
export function ensureDatabase(name: string): Promise<boolean> {
  return administer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return false;
    await client.query(
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
    return true;
  });
}

/** Commits stop waiting for the disk, which matters only if PostgreSQL itself crashes. */
export async function skipCommitFlushes(name: string): Promise<void> {
  await administer((client) =>
    client.query(`alter database ${escapeIdentifier(name)} set synchronous_commit = off`),
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await administer((client) =>
    client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`),
  );
}
