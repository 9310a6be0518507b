import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from './sessions';
import { users } from './users';

/** A member without a row has the defaults. */
export const notificationChoices = pgTable('notification_choices', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  allOff: boolean().notNull(),
  dm: boolean().notNull(),
  mention: boolean().notNull(),
  room: boolean().notNull(),
  knock: boolean().notNull(),
  voiceStarted: boolean().notNull(),
  pollClosed: boolean().notNull(),
});

export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull(),
});
