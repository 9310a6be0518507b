import type { Role } from '@porchlight/contract';
import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  username: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text().notNull(),
  avatarKey: text(),
  role: text().$type<Role>().notNull(),
  createdAt: time().notNull(),
  removed: boolean().notNull().default(false),
});

/** A member has at most one, so a new link ends the one before. */
export const resetLinks = pgTable('reset_links', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text().notNull().unique('reset_links_code_hash'),
  expiresAt: time().notNull(),
});
