import type { AttachmentType } from '@porchlight/contract';
import { isNull } from 'drizzle-orm';
import { bigint, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { conversations } from './conversations';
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
    /** These two come from its message, so that an index alone finds a page of Media. */
    conversationId: uuid().references(() => conversations.id),
    mediaOrder: bigint({ mode: 'number' }),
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
  (table) => [
    index('attachments_by_message').on(table.messageId),
    index('attachments_by_uploader').on(table.uploaderId),
    index('attachments_unclaimed').on(table.uploadedAt).where(isNull(table.messageId)),
    index('attachments_in_media').on(table.conversationId, table.mediaOrder, table.id),
    index('attachments_in_media_by_type').on(
      table.conversationId,
      table.type,
      table.mediaOrder,
      table.id,
    ),
  ],
);

/**
 * Stored files that nothing refers to, because they are on their way in or out. Whatever a crash
 * leaves listed here is removed at the next start.
 */
export const looseFiles = pgTable('loose_files', { storageKey: text().primaryKey() });
