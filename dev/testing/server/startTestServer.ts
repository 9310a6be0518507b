import { systemClock } from '@porchlight/contract';
import { dropDatabase, ensureDatabase, scratchDatabaseName } from '../../database';
import { TestServer, type TestServerOptions } from './TestServer';

class ServerWithOwnDatabase extends TestServer {
  override async stop(): Promise<void> {
    await super.stop();
    await dropDatabase(this.databaseName);
  }
}

/** A server on a database of its own, which `stop` drops. It runs on real time unless told not to. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const server = new ServerWithOwnDatabase(scratchDatabaseName(), options);
  await ensureDatabase(server.databaseName);
  await server.open(options.clock ?? systemClock);
  return server;
}
