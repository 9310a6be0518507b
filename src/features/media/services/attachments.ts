import type { Attachment } from '@porchlight/contract';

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
