import { cleanFileName, type Attachment } from '@porchlight/contract';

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

export function routeOf(key: string): string {
  return `/attachments/${key}`;
}

export function isPicture({ type }: Attachment): boolean {
  return type === 'photo' || type === 'video';
}

export function aspectRatioOf({ width, height }: Attachment): number {
  return width && height ? width / height : 1;
}

/** An iPhone's library takes no WebM. */
export function belongsInPhotos(attachment: Attachment): boolean {
  return isPicture(attachment) && attachment.mime !== 'video/webm';
}

/** Other apps tell a picture's format from its name, which its sender may have got wrong. */
export function nameOnPhone(attachment: Attachment): string {
  const given = cleanFileName(attachment.fileName);
  const extensions = (isPicture(attachment) && EXTENSIONS[attachment.mime]) || [''];
  const isRight = extensions.some((extension) => given.toLowerCase().endsWith(extension));
  const name = isRight ? given : `${given}${extensions[0]}`;

  const bytes = encodeURIComponent(name).replace(/%../g, '%').length;
  if (bytes <= LONGEST_NAME_IN_BYTES) return name;
  return cleanFileName(name, LONGEST_NAME_IN_BYTES / MOST_BYTES_IN_A_CHARACTER);
}

/** A message's pictures in rows of at most three, as even as they can be, the shorter ones first. */
export function inGridRows<Item>(items: Item[]): Item[][] {
  const rowCount = items.length === 3 ? 2 : Math.ceil(items.length / 3);
  const left = [...items];
  return Array.from({ length: rowCount }, (_, row) =>
    left.splice(0, Math.floor(left.length / (rowCount - row))),
  );
}
