import type { CallLinkState, Cancel } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import { createStore } from 'zustand';
import type { Client } from '../../../shared/services';
import { CallMicrophone } from './CallMicrophone';
import { failureFor, isListenOnly, JOINING, type CallFailure, type CallState } from './callState';
import { holdPhone } from './holdPhone';
import type { LiveCalls } from './LiveCalls';
import { openLink, type Link } from './openLink';
import { ScreenWatch } from './ScreenWatch';

interface CallNeeds {
  client: Client;
  live: LiveCalls;
  t: TFunction;
  onEnded: (failure: CallFailure | null) => void;
}

/** This phone's part in one call, from tapping Join to leaving. It needs no screen. */
export class Call {
  readonly store = createStore<CallState>(() => JOINING);
  readonly screen: ScreenWatch;
  private readonly microphone: CallMicrophone;
  private link: Link | null = null;
  private readonly cleanups: Cancel[] = [];

  constructor(
    readonly conversationId: string,
    private readonly title: string,
    private readonly needs: CallNeeds,
  ) {
    this.microphone = new CallMicrophone(needs.client.device);
    this.screen = new ScreenWatch(needs.client, conversationId, needs.live, this.store);
  }

  async start(): Promise<void> {
    const { calls, lifecycle, permissions } = this.needs.client.device;
    // A prompt that fails is as good as a refusal, and the member can still listen.
    await permissions
      .request('microphone')
      .then(calls.prepare)
      .catch(() => undefined);
    if (this.hasEnded()) return;
    this.cleanups.push(lifecycle.onChange(() => void this.takeMicrophone()));
    await this.takeMicrophone();
  }

  /**
   * Connects with the microphone if there is one, or adds it to a call that only listens. Phones
   * hand it over in the foreground alone, so this runs on each return too, as from Settings.
   */
  async takeMicrophone(): Promise<void> {
    const { lifecycle } = this.needs.client.device;
    if (!lifecycle.isForeground() || this.store.getState().microphone === 'open') return;
    const microphone = await this.microphone.open();
    if (this.hasEnded() || !lifecycle.isForeground()) return;
    this.store.setState({ microphone });
    this.setMuted(this.store.getState().isMuted);
    if (this.link) await this.link.setTrack(this.microphone.track);
    else this.connect();
  }

  setMuted(wanted: boolean): void {
    const isMuted = wanted || isListenOnly(this.store.getState());
    this.microphone.setMuted(isMuted);
    this.store.setState({ isMuted });
    this.link?.setMuted(isMuted);
  }

  setSpeaker(isSpeakerOn: boolean): void {
    this.store.setState({ isSpeakerOn });
  }

  leave(): void {
    if (this.link) this.link.leave();
    else if (!this.hasEnded()) this.end(null);
  }

  private hasEnded(): boolean {
    return this.store.getState().status === 'ended';
  }

  private connect(): void {
    const { client, t } = this.needs;
    const { calls } = client.device;
    this.cleanups.push(
      this.screen.follow(),
      holdPhone(calls, this.store, this.title, t),
      calls.ongoing.onCommand((command) =>
        command === 'leave' ? this.leave() : this.setMuted(command === 'mute'),
      ),
      ...this.followSpeakers(),
    );
    this.link = openLink(client, this.conversationId, {
      role: 'voice',
      track: this.microphone.track,
      onState: (state) => this.follow(state),
    });
    this.link.setMuted(this.store.getState().isMuted);
  }

  private followSpeakers(): Cancel[] {
    const { socket } = this.needs.client;
    return [
      socket.on('voice.speaking', ({ conversationId, speakingIds }) => {
        if (conversationId === this.conversationId) this.store.setState({ speakingIds });
      }),
      // The sound goes on without the socket, but the news that someone has stopped would not come.
      socket.store.subscribe(({ isReady }) => {
        if (!isReady) this.store.setState({ speakingIds: [] });
      }),
    ];
  }

  private follow(link: CallLinkState): void {
    if (link.status === 'ended') this.end(failureFor(link.reason, this.store.getState().status));
    else if (link.status === 'connected') this.store.setState({ status: link.status });
    else this.store.setState({ status: link.status, speakingIds: [] });
  }

  private end(failure: CallFailure | null): void {
    for (const cleanUp of this.cleanups) cleanUp();
    this.microphone.close();
    this.store.setState({ status: 'ended' });
    this.needs.onEnded(failure);
  }
}
