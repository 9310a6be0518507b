import { KEEPALIVE_INTERVAL } from '@porchlight/contract';
import {
  dropDatabase,
  ensureDatabase,
  scratchDatabaseName,
  skipCommitFlushes,
} from '../../database';
import { createManualClock, type ManualClock } from '../../standIns/manualClock';
import { TestServer, type TestServerOptions } from './TestServer';

// Truncating makes new files, which takes far longer than deleting a test's few rows. One statement
// deletes from every table, so that foreign keys are checked only once all are empty.
const EMPTY_TABLES = `
  do $$ begin
    execute (
      select 'with ' || string_agg(format('%I as (delete from public.%1$I)', tablename), ', ') || ' select'
      from pg_tables where schemaname = 'public');
  end $$`;

export class ClockedServer extends TestServer<ManualClock> {
  /** Moves time on, in steps that let open sockets answer each ping, as they would in real time. */
  async advance(milliseconds: number): Promise<void> {
    const sockets = this.members.flatMap((member) => member.sockets);
    for (let left = milliseconds; left > 0; left -= KEEPALIVE_INTERVAL) {
      this.clock.advance(Math.min(left, KEEPALIVE_INTERVAL));
      for (const socket of sockets) {
        // By the first the ping has arrived, and by the second the server has read its answer.
        await socket.roundTrip();
        await socket.roundTrip();
      }
    }
  }

  async emptyTables(): Promise<void> {
    await this.query(EMPTY_TABLES);
  }
}

/** Gives each test in the file a newly started server, with empty tables and a manual clock. */
export function serverForEachTest(options: TestServerOptions = {}): ClockedServer {
  const server = new ClockedServer(scratchDatabaseName(), options);
  beforeAll(async () => {
    await ensureDatabase(server.databaseName);
    await skipCommitFlushes(server.databaseName);
  });
  beforeEach(() => server.open(createManualClock()));
  afterEach(async () => {
    await server.stop();
    await server.emptyTables();
  });
  afterAll(() => dropDatabase(server.databaseName));
  return server;
}
