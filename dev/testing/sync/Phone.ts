import { setImmediate } from 'node:timers/promises';
import { SECOND, type Conversation, type SignedIn } from '@porchlight/contract';
import { Runtime } from '../../../src/core/Runtime';
import type { Services } from '../../../src/core/services';
import { conversationsQuery } from '../../../src/features/conversations';
import type { Place } from '../../../src/features/history';
import type { Entry, ShownMessage, Write } from '../../../src/features/outbox';
import { showTimeline } from '../../../src/features/outbox/services/overlay';
import { FaultyDisk } from '../../standIns/FaultyDisk';
import { createMemoryDevice } from '../../standIns/memoryDevice';
import { servicesOf } from '../app/inspect';
import type { FaultyProxy } from './FaultyProxy';

export const PHONE_NAMES = ['sam', 'maya', 'mayaAgain'] as const;
export type PhoneName = (typeof PHONE_NAMES)[number];

/** The app's real runtime on a phone in memory, behind a faulty proxy. */
export class Phone {
  /** Every write that the outbox took, oldest first. None of them may be lost. */
  readonly accepted: Write[] = [];
  /** Where the member has jumped to in this run of the app. */
  jumps: Place[] = [];
  device = createMemoryDevice();
  disk = new FaultyDisk(this.device);
  private runtime = new Runtime(this.device);

  constructor(
    readonly name: PhoneName,
    readonly proxy: FaultyProxy,
  ) {}

  get services(): Services {
    return servicesOf(this.runtime);
  }

  get userId(): string {
    return this.services.client.userId;
  }

  get entries(): Entry[] {
    return this.services.outbox.store.getState().entries;
  }

  get conversations(): Conversation[] {
    const { client } = this.services;
    return client.cache.queries.getQueryData(conversationsQuery(client).queryKey) ?? [];
  }

  get places(): Place[] {
    return [...this.conversations.map(({ id }) => ({ conversationId: id })), ...this.jumps];
  }

  get isAtRest(): boolean {
    const { client, sync } = this.services;
    const isBusy = this.entries.length > 0 || client.cache.queries.isFetching() > 0;
    return this.proxy.sockets.isConnected && sync.isCaughtUp && !isBusy;
  }

  /** What the member can see and act on, pending messages too. */
  get shownMessages(): ShownMessage[] {
    return this.places
      .flatMap((place) => {
        const timeline = this.services.history.timelineAt(place);
        const here = this.entries.filter((entry) => entry.conversationId === place.conversationId);
        return timeline ? showTimeline(timeline, here, this.userId) : [];
      })
      .filter(({ deleted, kind }) => !deleted && kind !== 'system');
  }

  async signIn(signedIn: SignedIn): Promise<void> {
    await this.proxy.open();
    await this.runtime.auth.signIn({ ...signedIn, server: this.proxy.server });
  }

  async write(write: Write): Promise<void> {
    try {
      await this.services.outbox.add(write);
      this.accepted.push(write);
    } catch (error) {
      if (!this.disk.isFull) throw error;
    }
  }

  /** Does what a screen does when it opens at this place. */
  async look(place: Place): Promise<void> {
    const { client, history } = this.services;
    await client.cache.queries.query(history.query(place));
  }

  wait(seconds: number): void {
    this.device.clock.advance(seconds * SECOND);
  }

  /** The runtime's objects live on in this process, so they are cut off from disk and network. */
  async kill(): Promise<void> {
    this.disk.stopAfter(0);
    this.device = this.device.restart();
    void this.runtime.close();
    await setImmediate();
    await this.proxy.close();
  }

  async launch(): Promise<void> {
    await this.proxy.open();
    this.jumps = [];
    this.disk = new FaultyDisk(this.device);
    this.runtime = new Runtime(this.device);
    await this.runtime.started;
  }
}
