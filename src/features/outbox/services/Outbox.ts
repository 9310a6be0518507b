import type { Cancel, Message } from '@porchlight/contract';
import type { StoreApi } from 'zustand';
import type { Client, Service } from '../../../shared/services';
import { createServiceContext } from '../../../shared/utils/createServiceContext';
import { Listeners } from '../../../shared/utils/Listeners';
import type { History } from '../../history';
import type { Entry, Failure, Write } from './entries';
import { Lane } from './Lane';
import { add, fail, reconcile, remove, retry } from './queue';
import { SavedEntries } from './SavedEntries';

/** Everything that the member does to messages goes through here, online or not. */
export class Outbox implements Service {
  readonly store: StoreApi<{ entries: Entry[] }>;
  /** Reactions and votes that failed. They have no bubble to say so in, so a toast does. */
  readonly dropped = new Listeners<{ kind: 'react' | 'vote'; failure: Failure }>();
  private readonly entries: SavedEntries;
  private readonly lanes = new Map<string, Lane>();
  private subscriptions: Cancel[] = [];
  private isStopped = false;

  constructor(
    private readonly client: Client,
    private readonly history: History,
  ) {
    this.entries = new SavedEntries(client.device.storage);
    this.store = this.entries.store;
  }

  async start(): Promise<void> {
    const { device, socket } = this.client;
    await this.entries.open();
    this.subscriptions = [
      socket.on('ready', () => this.hurry()),
      // Going to the background counts too: it is the last chance before the phone pauses the app.
      device.lifecycle.onChange(() => this.hurry()),
      this.history.onReceive((messages) => void this.onReceive(messages)),
    ];
    this.hurry();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    for (const cancel of this.subscriptions) cancel();
    for (const lane of this.lanes.values()) lane.stop();
    await this.entries.close();
  }

  /** Resolves once the write is on disk and shows. It rejects if the phone cannot save it. */
  async add(write: Write): Promise<void> {
    if (this.isStopped) throw new Error('The outbox is closed.');
    const number = this.entries.takeNumber();
    const queuedAt = this.client.device.clock.now();
    const entry = { ...write, number, queuedAt, isAttempted: false, failure: null };
    await this.entries.change((all) => add(all, entry));
    this.laneOf(write.conversationId)?.resume();
  }

  async retry({ conversationId, messageId }: Entry): Promise<void> {
    await this.entries.change((all) => retry(all, messageId, this.client.device.clock.now()));
    this.laneOf(conversationId)?.hurry();
  }

  /** Gives up on a failed write. A send may have landed all the same, so it is deleted too. */
  discard({ kind, number, conversationId, messageId }: Entry): Promise<void> {
    if (kind === 'send') return this.add({ kind: 'delete', conversationId, messageId });
    return this.entries.change((all) => remove(all, number));
  }

  private hurry(): void {
    const conversationIds = new Set(this.entries.all.map((entry) => entry.conversationId));
    for (const conversationId of conversationIds) this.laneOf(conversationId)?.hurry();
  }

  private async onReceive(messages: Message[]): Promise<void> {
    // If this cannot be saved, a write is repeated, which does no harm.
    await this.entries.change((all) => reconcile(all, messages)).catch(() => undefined);
    // Changes may have been waiting behind a send that had only seemed to fail.
    for (const lane of this.lanes.values()) lane.resume();
  }

  private readonly giveUp = async (entry: Entry, failure: Failure): Promise<void> => {
    const { kind } = entry;
    if (kind === 'send' || kind === 'edit' || kind === 'delete') {
      return this.entries.change((all) => fail(all, entry, failure));
    }
    await this.entries.change((all) => remove(all, entry.number));
    if (kind !== 'read') this.dropped.emit({ kind, failure });
  };

  private laneOf(conversationId: string): Lane | undefined {
    if (!this.isStopped && !this.lanes.has(conversationId)) {
      const { client, history, entries, giveUp } = this;
      this.lanes.set(
        conversationId,
        new Lane(conversationId, { client, history, entries, giveUp }),
      );
    }
    return this.lanes.get(conversationId);
  }
}

export const [OutboxProvider, useOutbox] = createServiceContext<Outbox>('The outbox');
