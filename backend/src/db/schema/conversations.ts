import type { Conversation } from '@porchlight/contract';
import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { users } from './users';

export const conversations = pgTable('conversations', {
  id: uuid().primaryKey().defaultRandom(),
  kind: text().$type<Conversation['kind']>().notNull(),
  name: text(),
  /** The sorted ids of the people a DM began with. It never changes, so DMs never merge. */
  foundersKey: text().unique('conversations_founders_key'),
  archived: boolean().notNull().default(false),
  createdAt: time().notNull(),
});

export const dmMembers = pgTable(
  'dm_members',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** True while the DM is empty and this member has not opened it themselves. */
    hidden: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.userId] })],
);

export const readMarkers = pgTable(
  'read_markers',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastReadAt: time().notNull(),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.userId] })],
);
