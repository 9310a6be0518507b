import { MEDIA_LIMITS, SECOND, TaskQueue, type Cancel } from '@porchlight/contract';
import { createStore } from 'zustand';
import type { Device } from '../../../shared/device/Device';
import { removeLocalFiles, type LocalFile } from '../../../shared/device/files';
import type { Reading } from '../../../shared/device/sound';
import { loudnessOf, resample } from '../../media';

/** Anything shorter was a tap. */
const SHORTEST_SECONDS = 0.5;
const SAVED_BARS = 64;
/** With no reading for this long, something else has taken the microphone. */
const LONGEST_GAP = 3 * SECOND;

export type Ending = 'released' | 'stopped' | 'interrupted' | 'limit' | 'cancelled';

export type Outcome =
  | { kind: Exclude<Ending, 'cancelled'>; clip: LocalFile }
  /** "hold" is a press that recorded nothing. */
  | { kind: 'hold' | 'denied' | 'failed'; clip?: undefined };

export interface Take {
  /** Begun by a screen reader, so no finger is holding it. */
  isHandsFree: boolean;
  seconds: number;
  levels: number[];
  report: (outcome: Outcome) => void;
}

/** Records a voice message. However it ends, short of cancelling, what was said is handed over. */
export class ClipRecorder {
  readonly store = createStore<{ take: Take | null }>(() => ({ take: null }));
  /** A finger can lift before the microphone has opened. */
  private readonly steps = new TaskQueue();
  private isMicrophoneOpen = false;
  private cancelWatch: Cancel | undefined;

  constructor(private readonly device: Device) {}

  start(isHandsFree: boolean, report: Take['report']): void {
    if (this.take) return;
    this.store.setState({ take: { isHandsFree, report, seconds: 0, levels: [] } });
    void this.steps.run(async () => {
      const obstacle = await this.openMicrophone(isHandsFree).catch(() => 'failed' as const);
      if (!obstacle) return;
      this.store.setState({ take: null });
      report({ kind: obstacle });
    });
  }

  end(ending: Ending): void {
    const { take } = this;
    if (!take) return;
    this.cancelWatch?.();
    this.store.setState({ take: null });
    void this.steps.run(() => this.finish(take, ending));
  }

  private get take(): Take | null {
    return this.store.getState().take;
  }

  private async openMicrophone(isHandsFree: boolean): Promise<'hold' | 'denied' | undefined> {
    const { permissions, recorder } = this.device;
    if (!(await permissions.isGranted('microphone'))) {
      if (!(await permissions.request('microphone'))) return 'denied';
      // The finger left to answer the prompt.
      if (!isHandsFree) return 'hold';
    }
    if (!this.take) return 'hold';
    await recorder.start((reading) => this.hear(reading));
    this.isMicrophoneOpen = true;
    return undefined;
  }

  private hear({ seconds, decibels }: Reading): void {
    const { take } = this;
    if (!take) return;
    const levels = [...take.levels, loudnessOf(decibels)];
    this.store.setState({ take: { ...take, seconds, levels } });
    this.cancelWatch?.();
    this.cancelWatch = this.device.clock.after(LONGEST_GAP, () => this.end('interrupted'));
    if (seconds >= MEDIA_LIMITS.voiceSeconds) this.end('limit');
  }

  private async finish({ seconds, levels, report }: Take, ending: Ending): Promise<void> {
    if (!this.isMicrophoneOpen) return;
    this.isMicrophoneOpen = false;
    const file = await this.device.recorder.stop().catch(() => null);

    if (ending === 'cancelled' || seconds < SHORTEST_SECONDS) {
      if (file) removeLocalFiles(this.device.files, [file]);
      if (ending !== 'cancelled') report({ kind: 'hold' });
      return;
    }
    if (!file) return report({ kind: 'failed' });
    const durationSec = Math.min(seconds, MEDIA_LIMITS.voiceSeconds);
    const waveform = resample(levels, Math.min(levels.length, SAVED_BARS));
    report({ kind: ending, clip: { ...file, durationSec, waveform } });
  }
}
