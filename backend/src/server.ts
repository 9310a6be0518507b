import type { Invite } from '@porchlight/contract';
import { openDatabase } from './db/database';
import { DatabaseLock } from './db/DatabaseLock';
import { migrateDatabase } from './db/migrate';
import type { HostError } from './errors';
import { listen } from './listen';
import { createServices, type Foundation } from './services';

export interface ServerOptions extends Omit<Foundation, 'database'> {
  /** The server cannot go on, and its caller should stop it. */
  onFatal: (error: HostError) => void;
  /** The last member has deleted their account, and this invite makes the next host. */
  onHostNeeded?: (invite: Invite) => void;
}

export interface RunningServer {
  /** Null once the server has a host. */
  firstHostInvite: Invite | null;
  /** Finishes the writes under way, then lets go of the port and the database. */
  stop: () => Promise<void>;
}

export async function startServer({
  onFatal,
  onHostNeeded,
  ...given
}: ServerOptions): Promise<RunningServer> {
  const { clock, logger } = given;
  const { databaseUrl } = given.config;
  const undoSteps: (() => Promise<void>)[] = [];
  const stop = async (): Promise<void> => {
    for (const undo of undoSteps.splice(0).reverse()) await undo();
  };

  try {
    const lock = new DatabaseLock({ databaseUrl, clock, logger, onLost: onFatal });
    await lock.take();
    undoSteps.push(() => lock.release());

    const database = openDatabase(databaseUrl);
    undoSteps.push(() => database.$client.end());
    await migrateDatabase(database);

    const services = await createServices({ ...given, database });
    undoSteps.push(() => services.writer.finish());
    undoSteps.push(() => services.events.emit('stopping', undefined));
    await services.events.emit('starting', undefined);

    services.events.on('memberLeft', async () => {
      const invite = await services.invites.forFirstHost();
      if (invite) onHostNeeded?.(invite);
    });
    const firstHostInvite = await services.invites.forFirstHost();
    undoSteps.push(await listen(services));
    return { firstHostInvite, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
