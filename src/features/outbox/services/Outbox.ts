import type { Cancel, Message } from '@porchlight/contract';
import type { StoreApi } from 'zustand';
import type { Client, Service } from '../../../shared/services';
import { createServiceContext } from '../../../shared/utils/createServiceContext';
import { Listeners } from '../../../shared/utils/Listeners';
import type { History } from '../../history';
import { advanceWrite } from './advanceWrite';
import type { Entry, Failure, Write } from './entries';
import { Lane, type LaneNeeds } from './Lane';
import { add, fail, nextOf, nextUploadOf, reconcile, remove, retry } from './queue';
import { SavedEntries } from './SavedEntries';
import { Uploads } from './Uploads';

/** Everything that the member does to messages goes through here, online or not. */
export class Outbox implements Service {
  readonly store: StoreApi<{ entries: Entry[] }>;
  /** Reactions and votes that failed. They have no bubble to say so in, so a toast does. */
  readonly dropped = new Listeners<{ kind: 'react' | 'vote'; failure: Failure }>();
  readonly uploads: Uploads;
  private readonly entries: SavedEntries;
  private readonly needs: LaneNeeds;
  private readonly lanes = new Map<string, Lane[]>();
  private subscriptions: Cancel[] = [];
  private isStopped = false;

  constructor(
    private readonly client: Client,
    private readonly history: History,
  ) {
    this.entries = new SavedEntries(client.device.storage);
    this.store = this.entries.store;
    this.needs = { client, entries: this.entries, giveUp: this.giveUp };
    this.uploads = new Uploads(this.needs);
  }

  async start(): Promise<void> {
    const { device, socket } = this.client;
    await this.entries.open();
    this.uploads.start();
    this.subscriptions = [
      socket.on('ready', () => this.hurry()),
      // Going to the background counts too: it is the last chance before the phone pauses the app.
      device.lifecycle.onChange(() => this.hurry()),
      this.history.onReceive((messages) => void this.onReceive(messages)),
      // A phone that fetches afresh skips the change that would tell it that a send has landed.
      this.history.onPage((messages) => void this.onReceive(messages)),
    ];
    this.hurry();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    for (const cancel of this.subscriptions) cancel();
    for (const lane of [...this.lanes.values()].flat()) lane.stop();
    this.uploads.stop();
    await this.entries.close();
  }

  /** Resolves once the write is on disk and shows. It rejects if the phone cannot save it. */
  async add(write: Write): Promise<void> {
    if (this.isStopped) throw new Error('The outbox is closed.');
    const number = this.entries.takeNumber();
    const queuedAt = this.client.device.clock.now();
    const entry = { ...write, number, queuedAt, isAttempted: false, failure: null };
    await this.entries.change((all) => add(all, entry));
    this.resume(write.conversationId);
  }

  async retry({ conversationId, messageId }: Entry): Promise<void> {
    await this.entries.change((all) => retry(all, messageId, this.client.device.clock.now()));
    for (const lane of this.lanesOf(conversationId)) lane.hurry();
  }

  /** Gives up on a failed write. A send may have landed all the same, so it is deleted too. */
  discard({ kind, number, conversationId, messageId }: Entry): Promise<void> {
    if (kind === 'send') return this.add({ kind: 'delete', conversationId, messageId });
    return this.entries.change((all) => remove(all, number));
  }

  private resume(conversationId: string): void {
    for (const lane of this.lanesOf(conversationId)) lane.resume();
  }

  private hurry(): void {
    const conversationIds = new Set(this.entries.all.map((entry) => entry.conversationId));
    for (const lane of [...conversationIds].flatMap((id) => this.lanesOf(id))) lane.hurry();
  }

  private async onReceive(messages: Message[]): Promise<void> {
    // If this cannot be saved, a write is repeated, which does no harm.
    await this.entries.change((all) => reconcile(all, messages)).catch(() => undefined);
    // Changes may have been waiting behind a send that had only seemed to fail.
    for (const conversationId of this.lanes.keys()) this.resume(conversationId);
  }

  private readonly giveUp = async (entry: Entry, failure: Failure): Promise<void> => {
    const { kind } = entry;
    if (kind === 'send' || kind === 'edit' || kind === 'delete') {
      return this.entries.change((all) => fail(all, entry, failure));
    }
    await this.entries.change((all) => remove(all, entry.number));
    if (kind !== 'read') this.dropped.emit({ kind, failure });
  };

  private lanesOf(conversationId: string): Lane[] {
    if (!this.isStopped && !this.lanes.has(conversationId)) {
      this.lanes.set(conversationId, this.createLanes(conversationId));
    }
    return this.lanes.get(conversationId) ?? [];
  }

  /** Files go up in a lane of their own, so that text can pass them. */
  private createLanes(conversationId: string): Lane[] {
    const afterStep = (): void => this.resume(conversationId);
    return [
      new Lane(this.needs, {
        next: (all) => nextOf(all, conversationId),
        advance: (entry) => advanceWrite(this.needs, this.history, entry),
        afterStep,
      }),
      new Lane(this.needs, {
        next: (all) => nextUploadOf(all, conversationId),
        advance: (entry) => this.uploads.advance(entry),
        afterStep,
      }),
    ];
  }
}

export const [OutboxProvider, useOutbox] = createServiceContext<Outbox>('The outbox');
