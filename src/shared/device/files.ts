import type { Attachment } from '@porchlight/contract';
import type { Answer } from '../services/RequestError';

/**
 * Every path starts with one of these, because the folders' real places change when iOS updates
 * the app. The system may empty `downloads`, and never touches `outgoing`.
 */
export const FOLDERS = ['outgoing', 'downloads'] as const;

/** A picked or recorded file in `outgoing`. Drafts and the outbox save this as it is. */
export interface LocalFile extends Omit<Attachment, 'messageId' | 'storageKey' | 'thumbnailKey'> {
  path: string;
  /** A still from a video. */
  posterPath: string | null;
}

/** What a `LocalFile` leaves empty unless its type has it. */
export const NO_DETAILS = {
  width: null,
  height: null,
  durationSec: null,
  waveform: null,
  posterPath: null,
};

export function pathsOf({ path, posterPath }: LocalFile): string[] {
  return posterPath ? [path, posterPath] : [path];
}

export interface Remote {
  url: string;
  headers: Record<string, string>;
}

/** A multipart form: the fields, then the part `poster` if there is one, then the part `file`. */
export interface Upload {
  file: LocalFile;
  fields: Record<string, string>;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface Files {
  /** The paths of the files in `outgoing`. */
  listOutgoing: () => Promise<string[]>;
  exists: (path: string) => Promise<boolean>;
  /** Removes a file or a whole folder, if it is there. */
  remove: (path: string) => Promise<void>;
  /** Resolves with any answer, and rejects if there is none. */
  upload: (to: Remote, upload: Upload) => Promise<Answer>;
  /** The same. The file is at `path` only if the status is 200, and then it is whole. */
  download: (from: Remote, path: string) => Promise<Answer>;
}

/** It reports no failure: whatever is left is swept up when the app next starts. */
export function removeLocalFiles(files: Files, unwanted: LocalFile[]): void {
  void Promise.allSettled(unwanted.flatMap(pathsOf).map((path) => files.remove(path)));
}
