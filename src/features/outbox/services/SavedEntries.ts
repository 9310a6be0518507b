import { TaskQueue } from '@porchlight/contract';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Storage } from '../../../shared/device/storage';
import type { Entry } from './entries';

const KEY_PREFIX = 'outbox/';

/**
 * The outbox's entries. A change is on disk before it shows. Each entry has its own key, so a
 * change costs the same however long the queue is.
 */
export class SavedEntries {
  readonly store = createStore<{ entries: Entry[] }>(() => ({ entries: [] }));
  private readonly changes = new TaskQueue();
  private lastNumber = 0;
  private isOpen = false;

  constructor(private readonly storage: Storage) {}

  get all(): Entry[] {
    return this.store.getState().entries;
  }

  async open(): Promise<void> {
    const keys = (await this.storage.keys()).filter((key) => key.startsWith(KEY_PREFIX));
    const texts = await Promise.all(keys.map((key) => this.storage.read(key)));
    const entries = texts
      .filter((text) => text !== null)
      .map((text) => JSON.parse(text) as Entry)
      .sort((first, second) => first.number - second.number);
    this.lastNumber = entries.at(-1)?.number ?? 0;
    this.isOpen = true;
    this.store.setState({ entries });
  }

  /** Changes made so far are saved. Later ones, from answers still on their way, are ignored. */
  close(): Promise<void> {
    this.isOpen = false;
    return this.changes.finish();
  }

  takeNumber(): number {
    this.lastNumber += 1;
    return this.lastNumber;
  }

  async change(reduce: (entries: Entry[]) => Entry[]): Promise<void> {
    if (!this.isOpen) return;
    await this.changes.run(async () => {
      const entries = reduce(this.all);
      if (shallow(entries, this.all)) return;
      await this.save(this.all, entries);
      this.store.setState({ entries });
    });
  }

  /** Writing comes first: an app killed halfway then repeats something, and loses nothing. */
  private async save(before: Entry[], after: Entry[]): Promise<void> {
    const unchanged = new Set(before);
    for (const entry of after.filter((candidate) => !unchanged.has(candidate))) {
      await this.storage.write(KEY_PREFIX + entry.number, JSON.stringify(entry));
    }
    const keptNumbers = new Set(after.map((entry) => entry.number));
    for (const entry of before.filter(({ number }) => !keptNumbers.has(number))) {
      await this.storage.remove(KEY_PREFIX + entry.number);
    }
  }
}
