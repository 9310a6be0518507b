import { z } from 'zod';
import type { Attachment } from './attachments';
import { DAY, LIMITS } from './limits';
import { newPollSchema, type NewPoll, type Poll } from './polls';
import { idSchema, textSchema, wholeNumberSchema } from './values';

export type MessageKind = 'text' | 'attachment' | 'voice' | 'poll' | 'system';

export interface Reaction {
  emoji: string;
  userIds: string[];
}

export interface Quote {
  id: string;
  senderId: string | null;
  body: string;
  deleted: boolean;
}

export interface Message {
  id: string;
  conversationId: string;
  /** Null once the sender has deleted their account. Such a message is not drawn. */
  senderId: string | null;
  kind: MessageKind;
  /** A system message's body is its whole sentence, such as "Maya joined". */
  body: string;
  createdAt: string;
  editedAt: string | null;
  deleted: boolean;
  /** Its place. Messages sort by this, never by time. */
  seq: number;
  /** Grows with each change, so the higher of two copies wins. */
  version: number;
  replyToId: string | null;
  replyTo: Quote | null;
  reactions: Reaction[];
  attachments: Attachment[];
  poll: Poll | null;
}

/** Oldest first. */
export interface MessagePage {
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
}

export interface Changes {
  messages: Message[];
  cursor: string;
  hasMore: boolean;
}

export const EMPTY_MESSAGE = 'Write something to send.';

/** It may be empty, because a caption may. */
export const messageBodySchema = textSchema('a message', { min: 0, max: LIMITS.messageBody });

export const sendMessageSchema = z
  .object({
    id: idSchema,
    body: messageBodySchema.nullish().transform((body) => body ?? ''),
    replyToId: idSchema.nullable().default(null),
    attachmentIds: z
      .array(idSchema)
      .max(LIMITS.attachmentsPerMessage, `Attach at most ${LIMITS.attachmentsPerMessage} files.`)
      .nullish()
      .transform((ids) => ids ?? []),
    poll: newPollSchema.nullable().default(null),
  })
  .refine(({ body, attachmentIds, poll }) => body !== '' || attachmentIds.length > 0 || poll, {
    path: ['body'],
    message: EMPTY_MESSAGE,
  })
  .refine(({ attachmentIds, poll }) => !poll || attachmentIds.length === 0, {
    path: ['attachmentIds'],
    message: 'A poll cannot have attachments.',
  });
export type SendMessageRequest = z.input<typeof sendMessageSchema>;
export type NewMessage = z.output<typeof sendMessageSchema>;

export const editMessageSchema = z.object({ body: messageBodySchema });

export const pageQuerySchema = z
  .object({
    limit: z.coerce
      .number('The limit must be a number.')
      .pipe(wholeNumberSchema({ min: 1, max: LIMITS.page.max }))
      .default(LIMITS.page.default),
    before: idSchema.optional(),
    after: idSchema.optional(),
    around: idSchema.optional(),
  })
  .refine(
    ({ before, after, around }) => [before, after, around].filter(Boolean).length <= 1,
    'Give only one of before, after and around.',
  );
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const changesQuerySchema = z.object({ since: z.string('Give the cursor to start from.') });

const EDIT_WINDOW = DAY;

export function isWithinEditWindow(message: Pick<Message, 'createdAt'>, now: number): boolean {
  return now - Date.parse(message.createdAt) <= EDIT_WINDOW;
}

/** Whether the message can take this emoji without passing its limit of different reactions. */
export function hasRoomForReaction({ reactions }: Message, emoji: string): boolean {
  const isThere = reactions.some((reaction) => reaction.emoji === emoji);
  return isThere || reactions.length < LIMITS.reactionsPerMessage;
}

export function messageKindOf(
  poll: NewPoll | null,
  attachments: Pick<Attachment, 'type'>[],
): MessageKind {
  if (poll) return 'poll';
  if (attachments.length === 0) return 'text';
  return attachments.every(({ type }) => type === 'voice') ? 'voice' : 'attachment';
}

export function quoteOf({ id, senderId, body, deleted }: Message): Quote {
  return { id, senderId, body, deleted };
}
