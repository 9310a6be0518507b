import { KEEPALIVE_INTERVAL } from '@porchlight/contract';
import { dropDatabase, ensureDatabase, scratchDatabaseName } from '../../database';
import { createManualClock, type ManualClock } from '../../standIns/manualClock';
import { TestServer, type TestServerOptions } from './TestServer';

// Every other table refers to one of these. Emptying them is far quicker than a new database.
const EMPTY_TABLES = 'truncate users, conversations cascade';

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
}

/** Gives each test in the file a newly started server, with empty tables and a manual clock. */
export function serverForEachTest(options: TestServerOptions = {}): ClockedServer {
  const server = new ClockedServer(scratchDatabaseName(), options);
  beforeAll(() => ensureDatabase(server.databaseName));
  beforeEach(() => server.open(createManualClock()));
  afterEach(async () => {
    await server.stop();
    await server.query(EMPTY_TABLES);
  });
  afterAll(() => dropDatabase(server.databaseName));
  return server;
}
