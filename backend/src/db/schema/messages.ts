import type { MessageKind } from '@porchlight/contract';
import { isNotNull, sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { conversations } from './conversations';
import { users } from './users';

/** A row is emptied but never dropped, so that a phone that was away still learns of it. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    senderId: uuid().references(() => users.id),
    kind: text().$type<MessageKind>().notNull(),
    body: text().notNull(),
    /** The body, file names and poll, folded for search. */
    searchText: text().notNull(),
    replyToId: uuid(),
    createdAt: time().notNull(),
    editedAt: time(),
    deleted: boolean().notNull().default(false),
    seq: bigint({ mode: 'number' }).notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  // Leaving out a deleted account's messages more than halves the work of deleting it.
  (table) => [
    index('messages_in_order').on(table.conversationId, table.seq).where(isNotNull(table.senderId)),
    index('messages_by_version').on(table.version),
    // Columns after `seq` let a search with several filters skip rows without fetching them.
    index('messages_by_sender')
      .on(table.senderId, table.seq, table.conversationId)
      .where(isNotNull(table.senderId)),
    // The rest are for search. The first migration defines `search_pieces`.
    index('messages_with_text')
      .on(table.seq)
      .where(sql`${table.searchText} <> ''`),
    index('messages_with_files')
      .on(table.seq, table.conversationId, table.senderId)
      .where(sql`${table.kind} in ('attachment', 'voice')`),
    index('messages_by_pieces')
      .using('gin', sql`search_pieces(${table.searchText})`)
      .where(sql`${table.searchText} <> ''`),
  ],
);

export const reactions = pgTable(
  'reactions',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    emoji: text().notNull(),
    /** Keeps a message's reactions in the order in which they came. */
    place: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.userId, table.emoji] }),
    index('reactions_by_user').on(table.userId),
  ],
);
