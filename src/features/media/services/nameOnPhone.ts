import { cleanFileName, type Attachment } from '@porchlight/contract';
import { isPicture } from './attachments';

/** The usual one is first. */
const EXTENSIONS: Record<string, string[] | undefined> = {
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/gif': ['.gif'],
  'image/webp': ['.webp'],
  'video/mp4': ['.mp4', '.m4v'],
  'video/quicktime': ['.mov'],
  'video/webm': ['.webm'],
};

/** A phone allows 255, and an unfinished download needs a few of them. */
const LONGEST_NAME_IN_BYTES = 240;
const MOST_BYTES_IN_A_CHARACTER = 4;

/** Other apps tell a picture's format from its name, which its sender may have got wrong. */
function withExtensionOf(mime: string, name: string): string {
  const extensions = EXTENSIONS[mime];
  if (!extensions || extensions.some((extension) => name.toLowerCase().endsWith(extension))) {
    return name;
  }
  return `${name}${extensions[0]}`;
}

/** Each escape stands for one byte of UTF-8. */
function lengthInBytes(name: string): number {
  return encodeURIComponent(name).replace(/%../g, '%').length;
}

/** The name that a download is stored, shared and saved under. */
export function nameOnPhone(attachment: Attachment): string {
  const given = cleanFileName(attachment.fileName);
  const name = isPicture(attachment) ? withExtensionOf(attachment.mime, given) : given;
  if (lengthInBytes(name) <= LONGEST_NAME_IN_BYTES) return name;
  return cleanFileName(name, LONGEST_NAME_IN_BYTES / MOST_BYTES_IN_A_CHARACTER);
}
