import type { Attachment } from '@porchlight/contract';
import type { attachments } from '../../db/schema/attachments';

export function toAttachment(row: typeof attachments.$inferSelect): Attachment {
  const { id, messageId, type, storageKey, thumbnailKey, fileName, mime, bytes } = row;
  const { durationSec, width, height, waveform } = row;
  const measures = { durationSec, width, height, waveform };
  return { id, messageId, type, storageKey, thumbnailKey, fileName, mime, bytes, ...measures };
}
