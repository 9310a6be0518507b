import { boolean, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { messages } from './messages';
import { users } from './users';

export const polls = pgTable('polls', {
  messageId: uuid()
    .primaryKey()
    .references(() => messages.id),
  question: text().notNull(),
  options: text().array().notNull(),
  multi: boolean().notNull(),
  closesAt: time(),
  closed: boolean().notNull().default(false),
});

export const votes = pgTable(
  'votes',
  {
    messageId: uuid()
      .notNull()
      .references(() => polls.messageId, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    optionIndexes: smallint().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.userId] }),
    index('votes_by_user').on(table.userId),
  ],
);
