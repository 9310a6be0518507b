import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { users } from './users';

export const invites = pgTable('invites', {
  code: text().primaryKey(),
  /** Null for the invite that makes the first host. */
  createdBy: uuid().references(() => users.id, { onDelete: 'cascade' }),
  createdAt: time().notNull(),
  expiresAt: time().notNull(),
  maxUses: integer().notNull(),
  uses: integer().notNull().default(0),
  revoked: boolean().notNull().default(false),
});
