import type { Message } from '@porchlight/contract';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { NextPageNote, useTabBarClearance } from '../../../../shared/components';
import { useNow } from '../../../../shared/hooks/useNow';
import { describeError } from '../../../../shared/services';
import type { Search } from '../../hooks/useSearchResults';
import type { Results } from '../../services/results';
import { ResultCard } from './ResultCard';

export function ResultList({
  results,
  failure,
  loadMore,
}: Search & { results: Results }): ReactElement {
  const { t } = useTranslation();
  const { messages, hasMore, request } = results;
  const cause = failure && describeError(failure.error, t);
  const now = useNow();
  const paddingBottom = useTabBarClearance();
  const list = useRef<FlatList<Message>>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request]);

  return (
    <FlatList
      ref={list}
      testID="search-results"
      data={messages}
      renderItem={({ item }) => <ResultCard message={item} query={request.q} now={now} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={failure ? undefined : loadMore}
      ListFooterComponent={hasMore ? <NextPageNote cause={cause} onRetry={loadMore} /> : null}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
