import { z } from 'zod';
import { parseJson } from './json';
import { LIMITS, LONGEST_VOICE_SECONDS, MEDIA_LIMITS } from './limits';
import { idSchema, wholeNumberSchema } from './values';

export const attachmentTypeSchema = z.enum(
  ['photo', 'video', 'file', 'voice'],
  'A type is "photo", "video", "file" or "voice".',
);
export type AttachmentType = z.infer<typeof attachmentTypeSchema>;

export interface Attachment {
  id: string;
  /** Null until a message claims the upload. */
  messageId: string | null;
  type: AttachmentType;
  storageKey: string;
  /** A photo has one, and so has a video that came with a poster. */
  thumbnailKey: string | null;
  fileName: string;
  mime: string;
  bytes: number;
  durationSec: number | null;
  width: number | null;
  height: number | null;
  /** A voice message's loudness over time, each from 0 to 100. */
  waveform: number[] | null;
}

const WAVEFORM = `A waveform is a JSON list of up to ${MEDIA_LIMITS.waveformBars} numbers from 0 to 100.`;
const loudnessSchema = z.number(WAVEFORM).min(0, WAVEFORM).max(100, WAVEFORM).transform(Math.round);

const DURATION = `A voice message lasts up to ${MEDIA_LIMITS.voiceSeconds} seconds.`;

/** The text fields of `POST /attachments`, which go before the `poster` and `file` parts. */
export const uploadFieldsSchema = z.object({
  /** Chosen by the phone, so that repeating an upload stores it once. */
  id: idSchema.optional(),
  /** Only "voice" counts. The server tells the other types from the bytes. */
  type: attachmentTypeSchema.optional(),
  /** Wins over the file part's own name, which React Native percent-encodes. */
  fileName: z.string('Give one file name.').optional(),
  durationSec: z.coerce
    .number(DURATION)
    .min(0, DURATION)
    .max(LONGEST_VOICE_SECONDS, DURATION)
    .optional(),
  waveform: z
    .string(WAVEFORM)
    .transform(parseJson)
    .pipe(z.array(loudnessSchema, WAVEFORM).max(MEDIA_LIMITS.waveformBars, WAVEFORM))
    .optional(),
});
export type UploadFields = z.output<typeof uploadFieldsSchema>;

/** The fields as a multipart form carries them. */
export function toFormFields(fields: UploadFields): Record<string, string> {
  const given = Object.entries<unknown>(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(
    given.map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
}

/** An attachment in the Media tab, with what it needs of its message. */
export interface MediaItem extends Attachment {
  messageId: string;
  conversationId: string;
  senderId: string;
  createdAt: string;
}

/** Newest message first, and one message's attachments in their own order. */
export interface MediaPage {
  items: MediaItem[];
  /** The `cursor` that asks for the next page, or null on the last. */
  nextCursor: string | null;
}

const CURSOR = 'Give the nextCursor of an earlier page.';

export const mediaQuerySchema = z.object({
  type: attachmentTypeSchema.optional(),
  conversationId: idSchema.optional(),
  cursor: z
    .string(CURSOR)
    .regex(/^\d{1,15}$/, CURSOR)
    .optional(),
  limit: z.coerce
    .number()
    .pipe(wholeNumberSchema({ min: 1, max: LIMITS.page.max }))
    .default(LIMITS.page.default),
});
export type MediaQuery = z.output<typeof mediaQuerySchema>;
