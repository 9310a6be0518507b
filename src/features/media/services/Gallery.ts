import type { Cancel, MediaPage, Message } from '@porchlight/contract';
import type { QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';
import { savedKey, type Client, type Query, type Service } from '../../../shared/services';
import type { History } from '../../history';
import { withMessages, withNextPage, type MediaFilter } from './mediaList';

/** Whole rows of the grid. */
const PAGE_SIZE = 60;
const EVERYTHING_KEY = savedKey('media');
const FILTERED_KEY = ['filtered-media'];
/** In place of a cursor, for a list that was cut short: only the server can make one. */
const FROM_THE_START = '';

function keyOf(filter: MediaFilter): QueryKey {
  return filter.type || filter.conversationId ? [...FILTERED_KEY, filter] : EVERYTHING_KEY;
}

function firstPageOf(list: MediaPage): MediaPage {
  if (list.items.length <= PAGE_SIZE) return list;
  return { items: list.items.slice(0, PAGE_SIZE), nextCursor: FROM_THE_START };
}

/** The Media tab's lists, one for each filter. The start of the unfiltered one is kept offline. */
export class Gallery implements Service {
  private readonly queries: QueryClient;
  private subscriptions: Cancel[] = [];

  constructor(
    private readonly client: Client,
    private readonly history: History,
  ) {
    this.queries = client.cache.queries;
    client.cache.shrinkWhenSaving('media', firstPageOf);
  }

  start(): void {
    this.subscriptions = [
      this.history.onReceive((messages) => this.follow(messages)),
      this.history.onReset(() => this.reload()),
      this.client.socket.on('ready', () => this.reload(({ state }) => state.status === 'error')),
    ];
  }

  stop(): void {
    for (const cancel of this.subscriptions) cancel();
  }

  query(filter: MediaFilter): Query<MediaPage> {
    return { queryKey: keyOf(filter), queryFn: () => this.fetchPage(filter, FROM_THE_START) };
  }

  async loadMore(filter: MediaFilter): Promise<void> {
    const queryKey = keyOf(filter);
    const cursor = this.queries.getQueryData<MediaPage>(queryKey)?.nextCursor ?? null;
    if (cursor === null) return;
    const page = await this.fetchPage(filter, cursor);

    const list = this.queries.getQueryData<MediaPage>(queryKey);
    if (list?.nextCursor !== cursor) return;
    const longer = withNextPage(list, page);
    this.queries.setQueryData(queryKey, longer);
    // After a list was cut short, the first page brings only its cursor.
    if (longer.items.length === list.items.length) await this.loadMore(filter);
  }

  private follow(messages: Message[]): void {
    if (!messages.some(({ attachments, deleted }) => deleted || attachments.length > 0)) return;
    const filters = this.queries
      .getQueriesData({ queryKey: FILTERED_KEY })
      .map(([queryKey]) => queryKey.at(-1) as MediaFilter);
    for (const filter of [{}, ...filters]) {
      this.queries.setQueryData<MediaPage>(
        keyOf(filter),
        (list) => list && withMessages(list, filter, messages),
      );
    }
  }

  /** Drops all lists, or those that match. The ones on screen are fetched again. */
  private reload(predicate?: QueryFilters['predicate']): void {
    for (const queryKey of [EVERYTHING_KEY, FILTERED_KEY]) {
      void this.queries.resetQueries({ queryKey, predicate });
    }
    // Before the tab is opened, so that it works offline. If this fails, the tab asks again.
    this.queries.query(this.query({})).catch(() => undefined);
  }

  /** The page, with what arrived or was deleted while it was on its way. */
  private async fetchPage(filter: MediaFilter, cursor: string): Promise<MediaPage> {
    const missed: Message[] = [];
    const stopListening = this.history.onReceive((messages) => missed.push(...messages));
    const query = { ...filter, limit: PAGE_SIZE, ...(cursor !== FROM_THE_START && { cursor }) };
    const page = await this.client.api.get<MediaPage>('/media', query).finally(stopListening);
    return withMessages(page, filter, missed);
  }
}
