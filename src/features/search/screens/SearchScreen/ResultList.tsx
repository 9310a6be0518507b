import type { Message } from '@porchlight/contract';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { InlineNotice, useTabBarClearance } from '../../../../shared/components';
import { useNow } from '../../../../shared/hooks/useNow';
import { describeError } from '../../../../shared/services';
import { colors } from '../../../../shared/theme/tokens';
import type { Search } from '../../hooks/useSearch';
import type { Results } from '../../services/results';
import { ResultCard } from './ResultCard';

export function ResultList({
  results,
  failure,
  loadMore,
}: Search & { results: Results }): ReactElement {
  const { messages, hasMore, request } = results;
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
      ListFooterComponent={hasMore ? <NextPage failure={failure} loadMore={loadMore} /> : null}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

function NextPage({ failure, loadMore }: Pick<Search, 'failure' | 'loadMore'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="px-5 py-3">
      {failure ? (
        <InlineNotice
          kind="error"
          message={describeError(failure.error, t)}
          action={{ label: t('common.tryAgain'), onPress: loadMore }}
        />
      ) : (
        <ActivityIndicator aria-label={t('search.loadingMore')} color={colors.hint} />
      )}
    </View>
  );
}
