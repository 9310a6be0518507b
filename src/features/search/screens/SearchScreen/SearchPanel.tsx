import { isLongEnoughToSearch, SEARCH_LIMITS, textLength } from '@porchlight/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField, useTabBarClearance } from '../../../../shared/components';
import { useIsOffline } from '../../../../shared/services';
import { useSearchResults } from '../../hooks/useSearchResults';
import type { Filters } from '../../services/results';
import { FilterChips } from './FilterChips';
import { NoResults } from './NoResults';
import { ResultList } from './ResultList';

/** With `conversationId`, it starts with that filter set and the keyboard up. */
export function SearchPanel({ conversationId }: Pick<Filters, 'conversationId'>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const paddingBottom = useTabBarClearance();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<Filters>({ conversationId });
  const query = text.trim();
  const isTooLong = textLength(query) > SEARCH_LIMITS.query.max;
  const canSearch = !isOffline && !isTooLong && isLongEnoughToSearch(query);
  const search = useSearchResults(canSearch ? query : null, filters);

  return (
    <>
      <SearchField
        label={t('search.field')}
        value={text}
        onChangeText={setText}
        error={isTooLong ? t('search.tooLong', { count: SEARCH_LIMITS.query.max }) : undefined}
        autoFocus={conversationId !== undefined}
        editable={!isOffline}
        aria-disabled={isOffline}
        className={isOffline ? 'mx-5 opacity-50' : 'mx-5'}
      />
      <FilterChips filters={filters} onChange={setFilters} disabled={isOffline} />
      {search.results && search.results.messages.length > 0 ? (
        <ResultList {...search} results={search.results} />
      ) : (
        <View className="flex-1" style={{ paddingBottom }}>
          {(isOffline || !isTooLong) && (
            <NoResults
              search={search}
              onClearFilters={
                Object.values(filters).some(Boolean) ? () => setFilters({}) : undefined
              }
            />
          )}
        </View>
      )}
    </>
  );
}
