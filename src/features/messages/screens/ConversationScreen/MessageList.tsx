import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../../shared/hooks/useNow';
import { formatDaySeparator } from '../../../../shared/utils/dates';
import type { Timeline } from '../../../history';
import { MessageRow } from '../../components/row/MessageRow';
import type { JumpControls } from '../../hooks/useJumps';
import { useListScroll } from '../../hooks/useListScroll';
import { usePaging } from '../../hooks/usePaging';
import type { Row } from '../../services/rows';
import { ChatScrollView } from './ChatScrollView';
import { JumpButton } from './JumpButton';
import { PagingNote } from './PagingNote';

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };
/** The next page is asked for this many screens before it is needed. */
const SCREENS_AHEAD = 1.5;
/**
 * The note about older messages floats over the first row. If it had room of its own, a new page's
 * rows would fill that room unmeasured, and FlashList would hold one of those in place instead.
 */
const OVER_THE_TOP = {
  position: 'absolute',
  width: '100%',
  zIndex: 1,
  pointerEvents: 'box-none',
} as const;

interface MessageListProps {
  rows: Row[];
  /** It has no data while the rows are only unsent messages. */
  timeline: UseQueryResult<Timeline>;
  jumps: JumpControls;
  isReadOnly: boolean;
}

export function MessageList({ rows, timeline, jumps, isReadOnly }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { hasOlder = true, hasNewer = false } = timeline.data ?? {};
  const older = usePaging(jumps.place, 'older', hasOlder);
  const newer = usePaging(jumps.place, 'newer', hasNewer);
  const firstPage = { ...older, hasFailed: timeline.isError, load: () => void timeline.refetch() };
  const { list, listProps, isFarFromEnd } = useListScroll(rows, jumps.destination, hasNewer);

  function drawRow({ startsDay, ...row }: Row): ReactElement {
    const { id, createdAt } = row.message;
    return (
      <MessageRow
        {...row}
        dayLabel={startsDay ? formatDaySeparator(createdAt, now, t) : undefined}
        isHighlighted={id === jumps.highlightedId}
        isReadOnly={isReadOnly}
        onJump={jumps.toMessage}
      />
    );
  }

  return (
    <>
      <FlashList
        {...listProps}
        ref={list}
        testID="message-list"
        data={rows}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => message.kind}
        renderItem={({ item }) => drawRow(item)}
        renderScrollComponent={ChatScrollView}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        onStartReached={older.load}
        onStartReachedThreshold={SCREENS_AHEAD}
        onEndReached={newer.load}
        onEndReachedThreshold={SCREENS_AHEAD}
        ListHeaderComponent={<PagingNote {...(timeline.data ? older : firstPage)} />}
        ListHeaderComponentStyle={OVER_THE_TOP}
        ListFooterComponent={hasNewer ? <PagingNote {...newer} /> : <View className="h-2.5" />}
      />
      {(hasNewer || isFarFromEnd || jumps.isFinding) && (
        <JumpButton isFinding={jumps.isFinding} onPress={jumps.toNewest} />
      )}
    </>
  );
}
