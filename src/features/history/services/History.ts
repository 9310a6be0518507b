import type { Cancel, Message, MessagePage, PageQuery } from '@porchlight/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { savedKey, type Client, type Query } from '../../../shared/services';
import { createServiceContext } from '../../../shared/utils/createServiceContext';
import { Listeners } from '../../../shared/utils/Listeners';
import { noteMessages } from '../../conversations';
import {
  edgeOf,
  newestPart,
  partToSave,
  withChanges,
  withPage,
  type Direction,
  type Timeline,
} from './timeline';

/** A conversation's newest messages or, after a jump, those around an older one. */
export interface Place {
  conversationId: string;
  aroundId?: string;
}

const NEWEST_KEY = savedKey('messages');
const AROUND_KEY = ['messages-around'];

function keyOf({ conversationId, aroundId }: Place): QueryKey {
  return aroundId ? [...AROUND_KEY, conversationId, aroundId] : [...NEWEST_KEY, conversationId];
}

/** The messages that the phone holds. Every new or changed one comes in through `receive`. */
export class History {
  private readonly arrivals = new Listeners<Message[]>();
  private readonly pages = new Listeners<Message[]>();
  private readonly resets = new Listeners<void>();
  /** Also of messages that no timeline holds, so that a late copy cannot put back an old quote. */
  private readonly versions = new Map<string, number>();
  private readonly queries: QueryClient;

  constructor(private readonly client: Client) {
    this.queries = client.cache.queries;
    client.cache.shrinkWhenSaving('messages', partToSave);
  }

  /** From a socket frame, an answer or catching up, in any order and any number of times. */
  receive(received: Message[]): void {
    const messages = received.filter(({ id, version }) => version >= (this.versions.get(id) ?? 0));
    for (const { id, version } of messages) this.versions.set(id, version);

    for (const conversationId of new Set(messages.map((message) => message.conversationId))) {
      const changed = messages.filter((message) => message.conversationId === conversationId);
      for (const root of [NEWEST_KEY, AROUND_KEY]) {
        this.queries.setQueriesData<Timeline>(
          { queryKey: [...root, conversationId] },
          (timeline) => timeline && withChanges(timeline, changed),
        );
      }
      this.trim(conversationId);
    }
    noteMessages(this.client, messages);
    this.arrivals.emit(messages);
  }

  /** For whatever else holds copies of messages, such as search results. */
  onReceive(listener: (messages: Message[]) => void): Cancel {
    return this.arrivals.add(listener);
  }

  /** After a reset, such copies may have missed changes. */
  onReset(listener: () => void): Cancel {
    return this.resets.add(listener);
  }

  /** Messages that were fetched, which do not pass through `receive`. */
  onPage(listener: (messages: Message[]) => void): Cancel {
    return this.pages.add(listener);
  }

  query(place: Place): Query<Timeline> {
    const queryFn = async (): Promise<Timeline> => {
      const { page, missed } = await this.fetchPage(place, { around: place.aroundId });
      return withChanges(page, missed);
    };
    return { queryKey: keyOf(place), queryFn };
  }

  timelineAt(place: Place): Timeline | undefined {
    return this.queries.getQueryData(keyOf(place));
  }

  async loadMore(place: Place, direction: Direction): Promise<void> {
    const before = this.timelineAt(place);
    const edgeId = before && edgeOf(before, direction)?.id;
    if (!edgeId) return;
    const query = direction === 'older' ? { before: edgeId } : { after: edgeId };
    const { page, missed } = await this.fetchPage(place, query);

    const timeline = this.timelineAt(place);
    // If the timeline was trimmed or replaced meanwhile, the page no longer joins on to it.
    if (!timeline || edgeOf(timeline, direction)?.id !== edgeId) return;
    this.queries.setQueryData(
      keyOf(place),
      withChanges(withPage(timeline, page, direction), missed),
    );
  }

  /** Lets go of what scrolling and jumping loaded, unless a screen is showing it. */
  release(conversationId: string): void {
    this.queries.removeQueries({ queryKey: [...AROUND_KEY, conversationId], type: 'inactive' });
    this.trim(conversationId);
  }

  /** Loads the conversations that the phone lacks, so that they open at once, and offline. */
  async prefetch(conversationIds: string[]): Promise<void> {
    for (const conversationId of conversationIds) {
      if (!this.client.socket.isReady) return;
      // One that fails is fetched when it is opened, or on the next connection.
      await this.queries.query(this.query({ conversationId })).catch(() => undefined);
    }
  }

  /** Forgets every message. Open screens fetch theirs again. */
  reset(): void {
    this.versions.clear();
    for (const queryKey of [NEWEST_KEY, AROUND_KEY]) void this.queries.resetQueries({ queryKey });
    this.resets.emit();
  }

  private trim(conversationId: string): void {
    this.queries.setQueriesData<Timeline>(
      { queryKey: keyOf({ conversationId }), type: 'inactive' },
      (timeline) => timeline && newestPart(timeline),
    );
  }

  /** `missed` arrived while the page was on its way, when there was no place for it yet. */
  private async fetchPage(
    { conversationId }: Place,
    query: Partial<PageQuery>,
  ): Promise<{ page: MessagePage; missed: Message[] }> {
    const missed: Message[] = [];
    const stopListening = this.onReceive((messages) =>
      missed.push(...messages.filter((message) => message.conversationId === conversationId)),
    );
    const path = `/conversations/${conversationId}/messages`;
    const page = await this.client.api.get<MessagePage>(path, query).finally(stopListening);
    this.pages.emit(withChanges(page, missed).messages);
    return { page, missed };
  }
}

export const [HistoryProvider, useHistory] = createServiceContext<History>('The history');
