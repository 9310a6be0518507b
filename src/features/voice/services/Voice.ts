import type { TFunction } from 'i18next';
import { createStore } from 'zustand';
import type { Client, Service } from '../../../shared/services';
import { createServiceContext } from '../../../shared/utils/createServiceContext';
import { Call } from './Call';
import type { CallFailure } from './callState';
import { LiveCalls } from './LiveCalls';

interface VoiceState {
  call: Call | null;
  /** Kept until the member has been told, as a call may end while the phone is locked. */
  failure: CallFailure | null;
}

/** Who is in voice, and the one call that this phone is in. */
export class Voice implements Service {
  readonly store = createStore<VoiceState>(() => ({ call: null, failure: null }));
  readonly live: LiveCalls;

  constructor(
    private readonly client: Client,
    private readonly t: TFunction,
  ) {
    this.live = new LiveCalls(client);
  }

  get call(): Call | null {
    return this.store.getState().call;
  }

  start(): void {
    this.live.start();
  }

  stop(): void {
    this.call?.leave();
    this.live.stop();
  }

  /** Leaves any other call. The lock screen shows this title. */
  join(conversationId: string, title: string): void {
    if (this.call?.conversationId === conversationId) return;
    this.call?.leave();
    const call = new Call(conversationId, title, {
      client: this.client,
      live: this.live,
      t: this.t,
      onEnded: (failure) => this.store.setState({ call: null, failure }),
    });
    this.store.setState({ call });
    void call.start();
  }

  forgetFailure(): void {
    this.store.setState({ failure: null });
  }
}

export const [VoiceProvider, useVoice] = createServiceContext<Voice>('Voice');
