import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../../../shared/services';
import { useHistory } from '../../history';
import type { Filters } from '../services/results';
import { Searcher, type SearchState } from '../services/Searcher';

export interface Search extends SearchState {
  loadMore: () => void;
}

/** `query` is null while there is nothing to search for. */
export function useSearchResults(query: string | null, filters: Filters): Search {
  const client = useClient();
  const history = useHistory();
  const [searcher] = useState(() => new Searcher(client, history));
  useEffect(() => searcher.follow(), [searcher]);
  useEffect(
    () => searcher.search(query === null ? null : { q: query, ...filters }),
    [searcher, query, filters],
  );
  return { ...useStore(searcher.store), loadMore: () => void searcher.loadMore() };
}
