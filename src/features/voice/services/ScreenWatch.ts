import { SECOND, type CallLinkState, type Cancel } from '@porchlight/contract';
import { createStore, type StoreApi } from 'zustand';
import type { MediaTrack } from '../../../shared/device/calls';
import type { Client } from '../../../shared/services';
import type { CallState } from './callState';
import type { LiveCalls } from './LiveCalls';
import { openLink, type Link } from './openLink';

/** Bridges the step from the tile to the viewer, which would otherwise cost a new connection. */
const HANDOVER = SECOND;
const RETRY_DELAY = 2 * SECOND;

/** Receives a call's shared screen, but only while the phone is showing it. */
export class ScreenWatch {
  readonly store = createStore<{ track: MediaTrack | null }>(() => ({ track: null }));
  private views = 0;
  private watchedId: string | null = null;
  private link: Link | null = null;
  private cancelRetry: Cancel | null = null;

  constructor(
    private readonly client: Client,
    private readonly conversationId: string,
    private readonly live: LiveCalls,
    private readonly call: StoreApi<CallState>,
  ) {}

  /** Keeps up with the call until cancelled. */
  follow(): Cancel {
    const subscriptions = [
      this.call.subscribe(() => this.update()),
      this.live.store.subscribe(() => this.update()),
      this.client.device.lifecycle.onChange(() => this.update()),
    ];
    return () => {
      for (const cancel of subscriptions) cancel();
      this.watch(null);
    };
  }

  /** A view holds this for as long as it is on screen. */
  hold(): Cancel {
    this.countViews(1);
    return () => void this.client.device.clock.after(HANDOVER, () => this.countViews(-1));
  }

  private countViews(change: number): void {
    this.views += change;
    this.update();
  }

  private update(): void {
    const isShown = this.views > 0 && this.client.device.lifecycle.isForeground();
    const canWatch = isShown && this.call.getState().status === 'connected';
    const session = canWatch ? this.live.sessionIn(this.conversationId) : undefined;
    const sharerId = session?.sharerId ?? null;
    if (sharerId !== this.watchedId) this.watch(sharerId);
  }

  private watch(sharerId: string | null): void {
    this.link?.leave();
    this.link = null;
    this.cancelRetry?.();
    this.watchedId = sharerId;
    if (sharerId === null) return;
    this.link = openLink(this.client, this.conversationId, {
      role: 'watch',
      track: null,
      onState: (state) => this.followLink(state),
      onTracks: ([track = null]) => this.store.setState({ track }),
    });
  }

  private followLink(link: CallLinkState): void {
    if (link.status !== 'connected') this.store.setState({ track: null });
    if (link.status !== 'ended' || link.reason === 'left') return;
    // If the sharing has ended, the server's next frame says so, and that cancels this.
    const { clock } = this.client.device;
    this.cancelRetry = clock.after(RETRY_DELAY, () => this.watch(this.watchedId));
  }
}
