import { Client } from 'pg';
import { Writer } from '../../../backend/src/writer/Writer';
import type { TestServer } from './TestServer';
import { until } from './until';

const WAITING_FOR_ME =
  'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';

interface Stall<Result> {
  /** Resolves once this many sends of plain text are waiting behind the held write. */
  sendsQueued: (count: number) => Promise<void>;
  /** Lets the writer go on, and answers with the result of the write that was held. */
  release: () => Promise<Result>;
}

/** Starts a write and holds it just before it takes its number, so that later ones queue behind it. */
export async function stallWriter<Result>(
  server: TestServer,
  startWrite: () => PromiseLike<Result>,
): Promise<Stall<Result>> {
  const client = new Client(server.config.databaseUrl);
  await client.connect();
  await client.query('begin; select from server_state for update');

  const result = Promise.resolve(startWrite());
  await until(async () => (await client.query(WAITING_FOR_ME)).rows.length > 0);

  const send = jest.spyOn(Writer.prototype, 'send');
  return {
    sendsQueued: (count) => until(() => send.mock.calls.length >= count),
    release: async () => {
      send.mockRestore();
      await client.end();
      return result;
    },
  };
}
