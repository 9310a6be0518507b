import { SECOND, TaskQueue, type Cancel } from '@porchlight/contract';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Device } from '../device/Device';

const KEY_PREFIX = 'cache/';
const CURSOR_KEY = 'cursor';
const SAVE_DELAY = SECOND;

/** Under this root a query is saved to the phone. */
const SAVED = 'saved';

export interface Query<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

/** The key of a query that is kept across restarts, such as `savedKey('messages', id)`. */
export function savedKey(...parts: string[]): string[] {
  return [SAVED, ...parts];
}

/**
 * What the server said: React Query in memory, and on the phone one storage key for each saved
 * query. The socket keeps it current, so nothing goes stale by time.
 */
export class Cache {
  readonly queries = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        networkMode: 'always',
        // It compares lists by index, so a page of older messages would renew every message.
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  private readonly unsaved = new Map<string, QueryKey>();
  private readonly shrinkers = new Map<unknown, (data: never) => unknown>();
  private readonly saves = new TaskQueue();
  private currentCursor: string | null = null;
  private savedCursor: string | null = null;
  private cancelSave: Cancel | null = null;
  private subscriptions: Cancel[] = [];

  constructor(private readonly device: Pick<Device, 'clock' | 'lifecycle' | 'storage'>) {}

  /** The cache has every change up to this cursor. Null until the first sync. */
  get cursor(): string | null {
    return this.currentCursor;
  }

  advanceTo(cursor: string): void {
    this.currentCursor = cursor;
    this.saveSoon();
  }

  /** Queries under `savedKey(name)` pass through `shrink` on their way to the phone's storage. */
  shrinkWhenSaving<Data>(name: string, shrink: (data: Data) => Data): void {
    this.shrinkers.set(name, shrink);
  }

  /** Fetches now. A fetch already under way is dropped, as it may have been answered too early. */
  async refetch<Data>(query: Query<Data>): Promise<Data> {
    const filter = { queryKey: query.queryKey, exact: true };
    await this.queries.cancelQueries(filter);
    // With `staleTime: 0` instead, a phone whose clock was set back would take its copy as fresh.
    void this.queries.invalidateQueries({ ...filter, refetchType: 'none' });
    return this.queries.query(query);
  }

  async start(): Promise<void> {
    const { lifecycle, storage } = this.device;
    const keys = (await storage.keys()).filter((key) => key.startsWith(KEY_PREFIX));
    // A value that cannot be read is fetched again. Left in place, it would fall behind the cursor.
    await Promise.all(keys.map((key) => this.restore(key).catch(() => storage.remove(key))));
    this.currentCursor = await storage.read(CURSOR_KEY);

    this.subscriptions = [
      lifecycle.onChange(() => void this.save()),
      this.queries.getQueryCache().subscribe(({ type, query }) => {
        if (type === 'updated' || type === 'removed') this.noteChange(query.queryKey as QueryKey);
      }),
    ];
  }

  async stop(): Promise<void> {
    for (const cancel of this.subscriptions) cancel();
    await this.save();
  }

  save(): Promise<void> {
    this.cancelSave?.();
    this.cancelSave = null;
    return this.saves.run(() => this.writeChanges());
  }

  private async restore(storageKey: string): Promise<void> {
    const text = await this.device.storage.read(storageKey);
    const queryKey = savedKey(...storageKey.slice(KEY_PREFIX.length).split('/'));
    if (text !== null) this.queries.setQueryData(queryKey, JSON.parse(text));
  }

  private noteChange(queryKey: QueryKey): void {
    const [root, ...parts] = queryKey;
    if (root !== SAVED) return;
    this.unsaved.set(KEY_PREFIX + parts.join('/'), queryKey);
    this.saveSoon();
  }

  private saveSoon(): void {
    const { clock, lifecycle } = this.device;
    // In the background the timer might never fire.
    if (!lifecycle.isForeground()) void this.save();
    else this.cancelSave ??= clock.after(SAVE_DELAY, () => void this.save());
  }

  /** The cursor goes last, so that an app killed halfway catches up from the earlier one. */
  private async writeChanges(): Promise<void> {
    const { cursor } = this;
    const changes = [...this.unsaved];
    this.unsaved.clear();
    try {
      await Promise.all(changes.map(([storageKey, queryKey]) => this.write(storageKey, queryKey)));
      if (cursor === null || cursor === this.savedCursor) return;
      await this.device.storage.write(CURSOR_KEY, cursor);
      this.savedCursor = cursor;
    } catch {
      // The phone may be full. The next save tries these again.
      for (const [storageKey, queryKey] of changes) this.unsaved.set(storageKey, queryKey);
    }
  }

  private write(storageKey: string, queryKey: QueryKey): Promise<void> {
    const data = this.queries.getQueryData<never>(queryKey);
    if (data === undefined) return this.device.storage.remove(storageKey);
    const shrink = this.shrinkers.get(queryKey[1]);
    return this.device.storage.write(storageKey, JSON.stringify(shrink ? shrink(data) : data));
  }
}
