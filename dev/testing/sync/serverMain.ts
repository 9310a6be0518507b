import { HOUR, type SignedIn } from '@porchlight/contract';
import {
  dropDatabase,
  ensureDatabase,
  scratchDatabaseName,
  skipCommitFlushes,
} from '../../database';
import { createManualClock } from '../../standIns/manualClock';
import { ClockedServer } from '../server/serverForEachTest';

// The program that `ServerProcess` runs: the real server, and the commands that a test can give it.

const EARLIER_MESSAGES = 10;

const server = new ClockedServer(scratchDatabaseName(), {});
const databaseMade = ensureDatabase(server.databaseName).then(() =>
  skipCommitFlushes(server.databaseName),
);

const commands = {
  /** Starts a new group: General with some history, and a DM that Maya has yet to learn of. */
  async open(): Promise<Record<'sam' | 'maya' | 'mayaAgain', SignedIn>> {
    await databaseMade;
    await server.open(createManualClock());
    const { host, general } = server;
    const maya = await server.join('maya');
    const [mayaAgain] = await Promise.all([
      server.signIn(maya),
      host.openDm(maya),
      ...Array.from({ length: EARLIER_MESSAGES }, () => host.send(general.id, 'Earlier')),
    ]);
    return { sam: host.signedIn, maya: maya.signedIn, mayaAgain: mayaAgain.signedIn };
  },

  restart: (): Promise<void> => server.restart(),

  /** Refuses every cursor, as after a restore from a backup that lost nothing. */
  async restore(): Promise<void> {
    await server.halt();
    await server.query('update server_state set epoch = gen_random_uuid()');
    await server.resume();
  },

  expireTokens: (): void => server.clock.shift(HOUR),

  async close(): Promise<void> {
    await server.stop();
    await server.emptyTables();
  },
};

export type Commands = typeof commands;

async function answer(name: keyof Commands): Promise<void> {
  try {
    const result = await commands[name]();
    process.send?.({ result });
  } catch (error) {
    process.send?.({ failure: String(error) });
  }
}

process.on('message', (name: keyof Commands) => void answer(name));
process.on('disconnect', () => void server.halt().then(() => dropDatabase(server.databaseName)));
