import type { LocalFile } from './files';

/** A file that the member chose, and that was not kept. */
export interface RefusedFile {
  fileName: string;
  refusal: 'tooLarge' | 'unreadable';
  /** Set for a video from the camera, which would otherwise be lost. */
  isSavedToPhotos?: boolean;
}

export type PickedFile = LocalFile | RefusedFile;

export function isKept(picked: PickedFile): picked is LocalFile {
  return !('refusal' in picked);
}

/**
 * Each resolves with nothing if the member backs out. Photos come shrunk, and videos with a
 * poster. The caller removes a file from `outgoing` when it is done with it.
 */
export interface Pickers {
  fromLibrary: (options: { limit: number; photosOnly?: boolean }) => Promise<PickedFile[]>;
  /** Needs the `camera` permission. */
  fromCamera: (type: 'photo' | 'video') => Promise<PickedFile[]>;
  fromFiles: () => Promise<PickedFile[]>;
}
