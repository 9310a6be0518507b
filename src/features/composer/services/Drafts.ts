import { quoteOf, type Cancel, type MessagePage, type Quote } from '@porchlight/contract';
import { createStore } from 'zustand';
import { removeLocalFiles, type LocalFile } from '../../../shared/device/files';
import type { Client, Service } from '../../../shared/services';
import { createServiceContext } from '../../../shared/utils/createServiceContext';
import { Listeners } from '../../../shared/utils/Listeners';
import type { History } from '../../history';
import {
  afterSending,
  EMPTY_DRAFT,
  isEmpty,
  quotedIds,
  withChangedQuote,
  withUnsent,
  type Draft,
} from './draft';

const KEY_PREFIX = 'draft/';

/** What the member has written and not sent, by conversation. It is kept across restarts. */
export class Drafts implements Service {
  readonly store = createStore<Record<string, Draft>>(() => ({}));
  /** The conversation in which a reply or an edit has just begun, so its composer takes focus. */
  readonly begun = new Listeners<string>();
  private lastSave: Promise<void> = Promise.resolve();
  private subscriptions: Cancel[] = [];
  private isStopped = false;

  constructor(
    private readonly client: Client,
    private readonly history: History,
  ) {}

  async start(): Promise<void> {
    const { device, socket } = this.client;
    const keys = (await device.storage.keys()).filter((key) => key.startsWith(KEY_PREFIX));
    // One draft that cannot be read must not keep the app from starting.
    await Promise.allSettled(keys.map((key) => this.restore(key)));
    this.subscriptions = [
      this.history.onReceive((messages) => this.updateQuotes(messages.map(quoteOf))),
      socket.on('ready', () => void this.refetchQuotes()),
    ];
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    for (const cancel of this.subscriptions) cancel();
    await this.lastSave;
  }

  of(conversationId: string): Draft {
    return this.store.getState()[conversationId] ?? EMPTY_DRAFT;
  }

  update(conversationId: string, change: Partial<Draft>): void {
    this.show(conversationId, { ...this.of(conversationId), ...change });
    this.save(conversationId);
  }

  addFiles(conversationId: string, added: LocalFile[]): void {
    this.update(conversationId, { files: [...this.of(conversationId).files, ...added] });
  }

  removeFile(conversationId: string, removed: LocalFile): void {
    const files = this.of(conversationId).files.filter(({ id }) => id !== removed.id);
    this.update(conversationId, { files });
    removeLocalFiles(this.client.device.files, [removed]);
  }

  /**
   * Empties the composer at once, so that a second tap finds nothing to send and typing can go on.
   * The saved copy stays until `queue` has the text. If `queue` rejects, the text comes back.
   */
  async handOver(conversationId: string, queue: (draft: Draft) => Promise<void>): Promise<void> {
    const draft = this.of(conversationId);
    this.show(conversationId, afterSending(draft));
    try {
      await queue(draft);
    } catch (error) {
      this.show(conversationId, withUnsent(this.of(conversationId), draft));
      throw error;
    } finally {
      this.save(conversationId);
    }
  }

  updateQuotes(changed: Quote[]): void {
    for (const [conversationId, draft] of Object.entries(this.store.getState())) {
      const ids = quotedIds(draft);
      const quoted = changed.filter(({ id }) => ids.includes(id));
      if (quoted.length > 0) this.update(conversationId, quoted.reduce(withChangedQuote, draft));
    }
  }

  /** After a long absence the phone starts afresh, and hears of no deletion that it missed. */
  private async refetchQuotes(): Promise<void> {
    const requests = Object.entries(this.store.getState()).flatMap(([conversationId, draft]) =>
      quotedIds(draft).map(async (around) => {
        const path = `/conversations/${conversationId}/messages`;
        const page = await this.client.api.get<MessagePage>(path, { around, limit: 1 });
        this.updateQuotes(page.messages.map(quoteOf));
      }),
    );
    // The next connection asks again.
    await Promise.allSettled(requests);
  }

  private show(conversationId: string, draft: Draft): void {
    this.store.setState({ [conversationId]: draft });
  }

  private async restore(key: string): Promise<void> {
    const text = await this.client.device.storage.read(key);
    if (text === null) return;
    this.show(key.slice(KEY_PREFIX.length), { ...EMPTY_DRAFT, ...(JSON.parse(text) as Draft) });
  }

  private save(conversationId: string): void {
    if (this.isStopped) return;
    const { storage } = this.client.device;
    const key = KEY_PREFIX + conversationId;
    const draft = this.of(conversationId);
    const saved = isEmpty(draft) ? storage.remove(key) : storage.write(key, JSON.stringify(draft));
    // On a full phone the draft stays in memory, and sending it says what is wrong.
    this.lastSave = saved.catch(() => undefined);
  }
}

export const [DraftsProvider, useDrafts] = createServiceContext<Drafts>('A draft');
