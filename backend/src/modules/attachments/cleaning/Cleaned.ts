import type { Attachment } from '@porchlight/contract';

/** A still is a small picture that does not move. */
export type StillPurpose = 'thumbnail' | 'avatar';
export const STILL_MIME = 'image/webp';

/** What an upload turned out to be, and the files to store for it. */
export interface Cleaned extends Pick<
  Attachment,
  'type' | 'mime' | 'durationSec' | 'width' | 'height'
> {
  path: string;
  thumbnailPath: string | null;
}
