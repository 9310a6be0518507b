import type { Status } from '@porchlight/contract';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { users } from './users';

export const statuses = pgTable('statuses', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  mode: text().$type<Status['mode']>().notNull(),
  text: text().notNull(),
  emoji: text(),
  updatedAt: time().notNull(),
});

export const sightings = pgTable('sightings', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  lastSeenAt: time().notNull(),
});
