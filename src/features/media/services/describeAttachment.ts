import { MEGABYTE, type Attachment } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import { formatDuration } from '../../../shared/utils/dates';

const KILOBYTE = 1024;

/** "512 B", "240 KB", "1.5 MB" or "38 MB". */
export function formatSize(bytes: number, t: TFunction): string {
  if (bytes < KILOBYTE) return t('media.size.bytes', { size: bytes });
  const kilobytes = Math.round(bytes / KILOBYTE);
  if (kilobytes < 1000) return t('media.size.kilobytes', { size: kilobytes });
  const megabytes = bytes / MEGABYTE;
  return t('media.size.megabytes', { size: Number(megabytes.toFixed(megabytes < 10 ? 1 : 0)) });
}

/** Never "0:00", which would read as empty. */
export function formatLength({ durationSec }: Attachment): string {
  return formatDuration(Math.max(1, Math.round(durationSec ?? 0)));
}

/** What a screen reader says. */
export function describeAttachment(attachment: Attachment, t: TFunction): string {
  return t(`media.spoken.${attachment.type}`, {
    name: attachment.fileName,
    size: formatSize(attachment.bytes, t),
    length: formatLength(attachment),
  });
}
