import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NextPageNote, SectionLabel, useTabBarClearance } from '../../../../shared/components';
import { useDevice } from '../../../../shared/device/Device';
import { describeError, useIsOffline } from '../../../../shared/services';
import type { MediaList } from '../../hooks/useMediaList';
import { useMedia } from '../../services/Media';
import type { MediaFilter } from '../../services/mediaList';
import { COLUMNS, inMonthRows, type GridRow } from '../../services/monthRows';
import { MediaTile } from './MediaTile';

/** An arrival moves every tile on by one, so there is no row to hold still. */
const UNANCHORED = { disabled: true };

interface MediaGridProps {
  list: MediaList;
  filter: MediaFilter;
}

export function MediaGrid({ list, filter }: MediaGridProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const isOffline = useIsOffline();
  const { gallery } = useMedia();
  const rows = useMemo(() => inMonthRows(list.items, clock.now()), [list.items, clock]);
  const nextPage = useMutation({ mutationFn: () => gallery.loadMore(filter) });
  const grid = useRef<FlashListRef<GridRow>>(null);
  useScrollToTop(grid);

  function loadMore(): void {
    if (list.hasMore && !nextPage.isPending) nextPage.mutate();
  }

  const { error, retry } = list.isLoaded ? { error: nextPage.error, retry: loadMore } : list;
  const cause = error && describeError(error, t);
  const isWhole = list.isLoaded && !list.hasMore;
  return (
    <FlashList
      ref={grid}
      testID="media-grid"
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={({ item: row }) => <Row row={row} filter={filter} />}
      maintainVisibleContentPosition={UNANCHORED}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListFooterComponent={
        isWhole || isOffline ? null : <NextPageNote cause={cause} onRetry={retry} />
      }
      contentContainerStyle={{ paddingBottom: useTabBarClearance() }}
    />
  );
}

function Row({ row, filter }: { row: GridRow; filter: MediaFilter }): ReactElement {
  // A short row keeps its empty places, so that its tiles are no wider than the others.
  const places = Array.from({ length: COLUMNS }, (_, column) => row.items[column]);
  return (
    <View className="px-5 pb-1.5">
      {row.month ? <SectionLabel className="pb-2 pt-3">{row.month}</SectionLabel> : null}
      <View className="flex-row gap-1.5">
        {places.map((item, column) => (
          <View key={column} className="aspect-square flex-1">
            {item && <MediaTile item={item} filter={filter} />}
          </View>
        ))}
      </View>
    </View>
  );
}
