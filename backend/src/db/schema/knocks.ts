import type { Knock } from '@porchlight/contract';
import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { users } from './users';

/** Each new knock clears out the old ones, so the table stays too small to need an index. */
export const knocks = pgTable('knocks', {
  id: uuid().primaryKey(),
  fromId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  toId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  sentAt: time().notNull(),
  reply: text().$type<Knock['reply']>().notNull(),
  hadToWait: boolean().notNull(),
});
