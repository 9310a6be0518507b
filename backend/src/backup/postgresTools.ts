import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { Client } from 'pg';
import { HostError } from '../errors';

type Tool = 'pg_dump' | 'pg_restore' | 'psql';

const TLS_PARAMETERS = ['sslmode', 'sslrootcert', 'sslcert', 'sslkey'];
const TOO_OLD = /server version mismatch|unsupported version/;

/** The address goes in variables, because every user of a machine can read a command line. */
function connectionVariables(databaseUrl: string): NodeJS.ProcessEnv {
  // Never connected: it only reads the address the way that the server does.
  const { host, port, user, password, database } = new Client(databaseUrl);
  const tls = [...new URLSearchParams(databaseUrl.split('?')[1])]
    .filter(([name]) => TLS_PARAMETERS.includes(name))
    .map(([name, value]) => [`PG${name.toUpperCase()}`, value] as const);
  return {
    ...Object.fromEntries(tls),
    PGHOST: host,
    PGPORT: String(port),
    PGUSER: user,
    PGPASSWORD: password ?? '',
    PGDATABASE: database,
  };
}

function explain(tool: Tool, { code, signal, stderr = '' }: ExecFileException): string {
  if (code === 'ENOENT') {
    return `${tool} is missing: install PostgreSQL's client programs (postgresql-client).`;
  }
  if (TOO_OLD.test(stderr)) {
    return `${tool} is too old for this data: install a newer postgresql-client.`;
  }
  return `${tool} failed: ${stderr.split('\n')[0] || String(signal ?? code)}`;
}

/** Runs one of PostgreSQL's programs on the database. */
export async function runTool(
  tool: Tool,
  words: string[],
  { databaseUrl, signal }: { databaseUrl: string; signal?: AbortSignal },
): Promise<void> {
  // LC_ALL keeps its messages in English, which is what `explain` reads.
  const env = { ...process.env, ...connectionVariables(databaseUrl), LC_ALL: 'C' };
  await promisify(execFile)(tool, words, { env, signal }).catch((error: ExecFileException) => {
    throw new HostError(explain(tool, error));
  });
}
