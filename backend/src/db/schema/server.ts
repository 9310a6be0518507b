import { bigint, pgTable, uuid } from 'drizzle-orm/pg-core';
import { conversations } from './conversations';

/** It has one row. */
export const serverState = pgTable('server_state', {
  id: uuid().primaryKey().defaultRandom(),
  /** Part of every cursor. A restore changes it, which sends the phones to fetch afresh. */
  epoch: uuid().notNull().defaultRandom(),
  /** The writer's counter: the last number given to a change. */
  lastNumber: bigint({ mode: 'number' }).notNull().default(0),
  /** The room that says who joined. It starts as General, and may be renamed. */
  welcomeRoomId: uuid()
    .notNull()
    .references(() => conversations.id),
});
