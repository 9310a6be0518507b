import { toTime, type Clock, type Server } from '@porchlight/contract';
import { version } from '../../../package.json';
import type { Config } from '../../config/config';
import { inTransaction, onlyRow, type Database } from '../../db/database';
import { conversations } from '../../db/schema/conversations';
import { serverState } from '../../db/schema/server';

type ServerState = typeof serverState.$inferSelect;

/** Reads the server's one row. In a new database it makes that row and the room General. */
export function loadServerState(database: Database, clock: Clock): Promise<ServerState> {
  return inTransaction(database, async (transaction) => {
    const [state] = await transaction.select().from(serverState);
    if (state) return state;

    const general = { kind: 'room', name: 'General', createdAt: toTime(clock.now()) } as const;
    const { id } = onlyRow(await transaction.insert(conversations).values(general).returning());
    return onlyRow(await transaction.insert(serverState).values({ welcomeRoomId: id }).returning());
  });
}

export function describeServer(id: string, config: Config): Server {
  return {
    id,
    baseUrl: config.publicUrl,
    name: config.serverName,
    version,
    realtimeUrl: `${config.publicUrl.replace(/^http/, 'ws')}/realtime`,
    callDomain: config.callDomain,
  };
}
