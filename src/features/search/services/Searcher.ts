import type { Cancel, Message, SearchPage } from '@porchlight/contract';
import { createStore } from 'zustand';
import type { Client } from '../../../shared/services';
import type { History } from '../../history';
import { withChanges, withPage, type Request, type Results } from './results';

export const TYPING_PAUSE = 200;

export interface SearchState {
  /** While a new search loads, these are still the previous one's. */
  results: Results | null;
  isLoading: boolean;
  /** With results, it is the next page that failed. */
  failure: { error: unknown } | null;
}

const IDLE: SearchState = { results: null, isLoading: false, failure: null };

/**
 * One screen's search. It holds only the results on show and mends them as messages change. A
 * query cache would also keep earlier searches, and deleted text with them.
 */
export class Searcher {
  readonly store = createStore<SearchState>(() => IDLE);
  private request: Request | null = null;
  /** Ends the pause or the request that is under way. */
  private cancel: Cancel | null = null;

  constructor(
    private readonly client: Client,
    private readonly history: History,
  ) {}

  /** Keeps the results current, until what it answers is called. */
  follow(): Cancel {
    const subscriptions = [
      this.history.onReceive((changed) => {
        const { results } = this.store.getState();
        const mended = results && withChanges(results, changed);
        if (mended !== results) this.store.setState({ results: mended });
      }),
      // A phone that was away for long fetches afresh, and is not told of each change.
      this.history.onReset(() => this.search(this.request)),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      this.cancel?.();
    };
  }

  /** Replaces the search, once the typing pauses. Null clears it. */
  search(request: Request | null): void {
    this.cancel?.();
    this.request = request;
    if (!request) return this.store.setState(IDLE);
    this.store.setState({ isLoading: true, failure: null });
    this.cancel = this.client.device.clock.after(TYPING_PAUSE, () => void this.load(request));
  }

  /** The next page, or the first one again if that failed. */
  async loadMore(): Promise<void> {
    const { results, isLoading } = this.store.getState();
    if (!this.request || isLoading || results?.hasMore === false) return;
    await this.load(this.request, results?.edge?.id);
  }

  private async load(request: Request, before?: string): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    this.cancel = (): void => controller.abort();
    // The answer may be older than changes that arrive while it is on its way.
    const missed: Message[] = [];
    const stopListening = this.history.onReceive((changed) => missed.push(...changed));
    const earlier = (): Results | null => (before ? this.store.getState().results : null);
    const finish = (outcome: Partial<SearchState>): void => {
      if (!signal.aborted) this.store.setState({ ...outcome, isLoading: false });
    };

    this.store.setState({ isLoading: true, failure: null });
    try {
      const page = await this.client.api.get<SearchPage>('/search', { ...request, before }, signal);
      finish({ results: withChanges(withPage(earlier()?.messages ?? [], request, page), missed) });
    } catch (error) {
      finish({ results: earlier(), failure: { error } });
    } finally {
      stopListening();
    }
  }
}
