import { SEARCH_LIMITS } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ErrorState, SkeletonRows } from '../../../../shared/components';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { describeError, useIsOffline } from '../../../../shared/services';
import type { Search } from '../../hooks/useSearchResults';

interface NoResultsProps {
  search: Search;
  /** Undefined when no filter is set. */
  onClearFilters: (() => void) | undefined;
}

/** Why there is no list. */
export function NoResults({ search, onClearFilters }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { results, isLoading, failure, loadMore } = search;

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline')}
        body={t('search.offline')}
      />
    );
  }
  if (isLoading) return <SkeletonRows count={4} />;
  if (failure) {
    return (
      <ErrorState
        title={t('search.failed')}
        cause={describeError(failure.error, t)}
        onRetry={loadMore}
      />
    );
  }
  if (results) return <NothingFound onClearFilters={onClearFilters} />;
  const body = t('search.idle.body', { count: SEARCH_LIMITS.query.min });
  return <EmptyState icon="search-outline" title={t('search.idle.title')} body={body} />;
}

function NothingFound({ onClearFilters }: Pick<NoResultsProps, 'onClearFilters'>): ReactElement {
  const { t } = useTranslation();
  const title = t('search.none.title');
  useAnnouncement(title);
  return (
    <EmptyState
      icon="telescope-outline"
      title={title}
      body={t(onClearFilters ? 'search.none.filteredBody' : 'search.none.body')}
    >
      {onClearFilters && (
        <Button size="medium" label={t('search.filters.clear')} onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}
