import { z } from 'zod';

export const attachmentTypeSchema = z.enum(['photo', 'video', 'file', 'voice']);
export type AttachmentType = z.infer<typeof attachmentTypeSchema>;

export interface Attachment {
  id: string;
  /** Null until a message claims the upload. */
  messageId: string | null;
  type: AttachmentType;
  storageKey: string;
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
