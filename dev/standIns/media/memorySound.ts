import type { LocalFile } from '../../../src/shared/device/files';
import type { Player, PlayerListener, Reading, Recorder } from '../../../src/shared/device/sound';
import type { MemoryFiles } from './MemoryFiles';

export class MemoryRecorder implements Recorder {
  /** Set while it records. A test calls it in the microphone's place. */
  hear: ((reading: Reading) => void) | null = null;

  constructor(private readonly files: MemoryFiles) {}

  start(onReading: (reading: Reading) => void): Promise<void> {
    this.hear = onReading;
    return Promise.resolve();
  }

  stop(): Promise<LocalFile> {
    this.hear = null;
    const clip = this.files.add('Voice message.m4a', { type: 'voice', mime: 'audio/mp4' });
    return Promise.resolve(clip);
  }
}

export class MemoryPlayer implements Player {
  path: string | null = null;
  isPlaying = false;
  /** Where the app last sought to. */
  seconds = 0;
  /** A test calls it in the speaker's place. */
  listener: PlayerListener | null = null;

  readonly play = (path: string, listener: PlayerListener): Promise<void> =>
    this.become({ path, listener, isPlaying: true, seconds: 0 });
  readonly pause = (): Promise<void> => this.become({ isPlaying: false });
  readonly resume = (): Promise<void> => this.become({ isPlaying: true });
  readonly seek = (seconds: number): Promise<void> => this.become({ seconds });
  readonly stop = (): Promise<void> => this.become({ path: null, isPlaying: false });

  private become(state: Partial<MemoryPlayer>): Promise<void> {
    Object.assign(this, state);
    return Promise.resolve();
  }
}
