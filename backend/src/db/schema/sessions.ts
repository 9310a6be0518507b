import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { users } from './users';

/** One for each phone that is signed in. */
export const sessions = pgTable('sessions', {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  createdAt: time().notNull(),
});

export const tokenPairs = pgTable(
  'token_pairs',
  {
    accessHash: text().primaryKey(),
    /** Null once a pair of a later generation has been used. */
    refreshHash: text().unique('token_pairs_refresh_hash'),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** How many refreshes lie between signing in and this pair. */
    generation: integer().notNull(),
    accessExpiresAt: time().notNull(),
  },
  (table) => [index('token_pairs_by_session').on(table.sessionId)],
);
