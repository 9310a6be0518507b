import type { LocalFile } from './files';

export interface Reading {
  /** How long the recording is so far. */
  seconds: number;
  /** Below zero, which is the loudest. */
  decibels: number;
}

/** Records one voice message at a time. Needs the `microphone` permission. */
export interface Recorder {
  /** Readings come ten times a second. They stop with no warning if iOS takes the microphone. */
  start: (onReading: (reading: Reading) => void) => Promise<void>;
  /** It may reject if next to nothing was recorded. The caller adds the length and waveform. */
  stop: () => Promise<LocalFile>;
}

export interface PlayerListener {
  onProgress: (seconds: number) => void;
  onEnd: () => void;
}

/** Plays one file on the phone at a time. */
export interface Player {
  play: (path: string, listener: PlayerListener) => Promise<void>;
  pause: () => Promise<void>;
  resume: () => Promise<void>;
  seek: (seconds: number) => Promise<void>;
  stop: () => Promise<void>;
}
