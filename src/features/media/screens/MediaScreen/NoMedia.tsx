import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  Skeleton,
  SkeletonGroup,
  useTabBarClearance,
} from '../../../../shared/components';
import { describeError, useIsOffline } from '../../../../shared/services';
import type { MediaList } from '../../hooks/useMediaList';
import type { MediaFilter } from '../../services/mediaList';
import { COLUMNS } from '../../services/monthRows';

const PLACES = Array.from({ length: COLUMNS }, (_, index) => index);

interface NoMediaProps {
  list: MediaList;
  filter: MediaFilter;
  onShowAll: () => void;
}

/** Stands in for a grid with nothing to show, and says why. */
export function NoMedia(props: NoMediaProps): ReactElement {
  return (
    <View className="flex-1" style={{ paddingBottom: useTabBarClearance() }}>
      <Reason {...props} />
    </View>
  );
}

function Reason({ list, filter, onShowAll }: NoMediaProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { type, conversationId } = filter;

  if (list.isLoaded) {
    return (
      <EmptyState
        icon="images-outline"
        title={t(`gallery.empty.${type ?? 'all'}`)}
        body={t('gallery.empty.body')}
      >
        {(type ?? conversationId) !== undefined && (
          <Button size="medium" label={t('gallery.empty.showAll')} onPress={onShowAll} />
        )}
      </EmptyState>
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('gallery.notOnThisPhone.title')}
        body={t('gallery.notOnThisPhone.body')}
      />
    );
  }
  if (list.error) return <ErrorState cause={describeError(list.error, t)} onRetry={list.retry} />;
  return (
    <SkeletonGroup className="gap-1.5 px-5 pt-3">
      <Skeleton className="mb-1.5 h-3 w-20 rounded-full" />
      {PLACES.map((row) => (
        <View key={row} className="flex-row gap-1.5">
          {PLACES.map((column) => (
            <Skeleton key={column} className="aspect-square flex-1 rounded-field" />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}
