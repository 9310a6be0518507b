import { TaskQueue, type Cancel } from '@porchlight/contract';
import { createStore } from 'zustand';
import type { Player } from '../../../shared/device/sound';
import type { Service } from '../../../shared/services';
import type { History } from '../../history';
import type { ShownAttachment } from '../../outbox';
import type { CachedFiles } from './CachedFiles';

export interface Playback {
  clip: ShownAttachment;
  status: 'loading' | 'playing' | 'paused';
  seconds: number;
}

/** Plays voice messages, one at a time. */
export class ClipPlayer implements Service {
  readonly store = createStore<{ current: Playback | null }>(() => ({ current: null }));
  /** The phone's player must finish each command before it gets the next. */
  private readonly commands = new TaskQueue();
  /** Grows whenever a clip is dropped, so that its late download or report is ignored. */
  private turn = 0;
  private stopWatching: Cancel | undefined;

  constructor(
    private readonly player: Player,
    private readonly files: CachedFiles,
    private readonly history: History,
  ) {}

  start(): void {
    this.stopWatching = this.history.onReceive((messages) => {
      const messageId = this.current?.clip.messageId;
      if (messages.some(({ id, deleted }) => deleted && id === messageId)) void this.silence();
    });
  }

  stop(): Promise<void> {
    this.stopWatching?.();
    return this.silence();
  }

  /** Plays from `seconds`, or else from where the clip was paused. */
  async play(clip: ShownAttachment, seconds?: number): Promise<void> {
    const isLoaded = this.current?.clip.id === clip.id && this.current.status !== 'loading';
    if (!isLoaded) void this.silence();
    const { turn } = this;
    try {
      await (isLoaded ? this.commands.run(() => this.player.resume()) : this.load(clip, turn));
      if (turn !== this.turn) return;
      this.update({ status: 'playing' });
      if (seconds !== undefined) await this.seek(seconds);
    } catch (error) {
      if (turn !== this.turn) return;
      void this.silence();
      throw error;
    }
  }

  pause(): Promise<void> {
    if (this.current?.status !== 'playing') return this.silence();
    this.update({ status: 'paused' });
    return this.commands.run(() => this.player.pause());
  }

  async silence(): Promise<void> {
    if (!this.current) return;
    this.turn += 1;
    this.store.setState({ current: null });
    // A player that cannot stop has already stopped.
    await this.commands.run(() => this.player.stop()).catch(() => undefined);
  }

  /** For a message that is going, and its pause button with it. */
  async silenceIfAmong(attachments: ShownAttachment[]): Promise<void> {
    if (attachments.some(({ id }) => id === this.current?.clip.id)) await this.silence();
  }

  private get current(): Playback | null {
    return this.store.getState().current;
  }

  private async load(clip: ShownAttachment, turn: number): Promise<void> {
    this.store.setState({ current: { clip, status: 'loading', seconds: 0 } });
    const path = clip.local?.path ?? (await this.files.fetch(clip));
    if (turn !== this.turn) return;
    await this.commands.run(() =>
      this.player.play(path, {
        onProgress: (seconds) => turn === this.turn && this.update({ seconds }),
        onEnd: () => turn === this.turn && void this.silence(),
      }),
    );
  }

  private seek(seconds: number): Promise<void> {
    this.update({ seconds });
    return this.commands.run(() => this.player.seek(seconds));
  }

  private update(change: Partial<Playback>): void {
    this.store.setState(({ current }) => ({ current: current && { ...current, ...change } }));
  }
}
