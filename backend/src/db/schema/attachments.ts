import type { AttachmentType } from '@porchlight/contract';
import { index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { messages } from './messages';
import { users } from './users';

export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey().defaultRandom(),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    uploadedAt: time().notNull(),
    /** Null until a message claims the upload. */
    messageId: uuid().references(() => messages.id),
    /** Its place among its message's attachments. */
    place: smallint().notNull().default(0),
    type: text().$type<AttachmentType>().notNull(),
    storageKey: text().notNull().unique('attachments_storage_key'),
    thumbnailKey: text().unique('attachments_thumbnail_key'),
    fileName: text().notNull(),
    mime: text().notNull(),
    bytes: integer().notNull(),
    durationSec: integer(),
    width: integer(),
    height: integer(),
    waveform: smallint().array(),
  },
  (table) => [index('attachments_by_message').on(table.messageId)],
);
