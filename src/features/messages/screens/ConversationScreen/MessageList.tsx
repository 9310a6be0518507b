import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNow } from '../../../../shared/hooks/useNow';
import { formatDaySeparator } from '../../../../shared/utils/dates';
import { MessageRow } from '../../components/row/MessageRow';
import type { JumpControls } from '../../hooks/useJumps';
import { useKeyboardAlreadyUp } from '../../hooks/useKeyboardAlreadyUp';
import { useListScroll } from '../../hooks/useListScroll';
import { usePaging } from '../../hooks/usePaging';
import { keyOf, OLDER_FAILED, type ListItem, type Row } from '../../services/rows';
import { ChatScrollView } from './ChatScrollView';
import { JumpButton } from './JumpButton';
import { PagingNote } from './PagingNote';

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };
/** The next page is asked for this many screens before it is needed. */
const SCREENS_AHEAD = 1.5;
/**
 * The spinner for older messages floats over the first row. Given room of its own, a new page's
 * rows would fill that room unmeasured, and FlashList would hold one of those in place instead.
 */
const OVER_THE_TOP = {
  position: 'absolute',
  width: '100%',
  zIndex: 1,
  pointerEvents: 'none',
} as const;

interface MessageListProps {
  rows: Row[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** Set when no page could be loaded, and the rows are only unsent messages. */
  retryFirstPage: (() => unknown) | undefined;
  jumps: JumpControls;
  isReadOnly: boolean;
}

export const MessageList = memo(function MessageList({
  rows,
  hasOlder,
  hasNewer,
  retryFirstPage,
  jumps,
  isReadOnly,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const keyboardRoom = Math.max(useKeyboardAlreadyUp() - useSafeAreaInsets().bottom, 0);
  const { place, destination, highlightedId, toMessage, noteHighlightDrawn } = jumps;
  const older = usePaging(place, 'older', hasOlder);
  const newer = usePaging(place, 'newer', hasNewer);
  const retryOlder = hasOlder && older.hasFailed ? older.load : retryFirstPage;
  const items = useMemo<ListItem[]>(
    () => (retryOlder ? [OLDER_FAILED, ...rows] : rows),
    [retryOlder, rows],
  );
  const { list, listProps, isFarFromEnd } = useListScroll(items, destination, hasNewer);

  // FlashList draws every cell again when this changes.
  const drawItem = useCallback(
    ({ item }: { item: ListItem }): ReactElement | null => {
      if (item === OLDER_FAILED) {
        return retryOlder ? <PagingNote direction="older" hasFailed load={retryOlder} /> : null;
      }
      const { startsDay, ...row } = item;
      return (
        <MessageRow
          {...row}
          dayLabel={startsDay ? formatDaySeparator(row.message.createdAt, now, t) : undefined}
          isHighlighted={row.message.id === highlightedId}
          isReadOnly={isReadOnly}
          onHighlightDrawn={noteHighlightDrawn}
          onJump={toMessage}
        />
      );
    },
    [highlightedId, isReadOnly, noteHighlightDrawn, now, retryOlder, t, toMessage],
  );

  return (
    <>
      <FlashList
        {...listProps}
        ref={list}
        testID="message-list"
        data={items}
        keyExtractor={keyOf}
        getItemType={(item) => (item === OLDER_FAILED ? item : item.message.kind)}
        renderItem={drawItem}
        renderScrollComponent={ChatScrollView}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        onStartReached={older.load}
        onStartReachedThreshold={SCREENS_AHEAD}
        onEndReached={newer.load}
        onEndReachedThreshold={SCREENS_AHEAD}
        ListHeaderComponent={hasOlder && !retryOlder ? <PagingNote {...older} /> : null}
        ListHeaderComponentStyle={OVER_THE_TOP}
        ListFooterComponent={hasNewer ? <PagingNote {...newer} /> : <View className="h-2.5" />}
      />
      <View testID="keyboard-room" style={{ height: keyboardRoom }} />
      {(hasNewer || isFarFromEnd || jumps.isFinding) && (
        <JumpButton isFinding={jumps.isFinding} onPress={jumps.toNewest} />
      )}
    </>
  );
});
