import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { shouldFollow, type ScrollPosition } from '../services/following';
import type { Destination } from '../services/Jumps';
import type { Row } from '../services/rows';

/** A message that was jumped to stands this far below the top, with what led up to it above. */
const WITH_CONTEXT = { viewOffset: -120 };
/** The list would open at the top of its last message, which may be taller than the screen. */
const AS_FAR_AS_IT_GOES = { viewOffset: 1_000_000 };

interface ListScroll {
  list: RefObject<FlashListRef<Row> | null>;
  listProps: Partial<FlashListProps<Row>>;
  isFarFromEnd: boolean;
}

/**
 * Takes the list to each destination, and keeps it at the end while the member is there.
 * FlashList's own `autoscrollToBottomThreshold` lets go when arrivals outrun its animation.
 */
export function useListScroll(
  rows: Row[],
  destination: Destination,
  hasNewer: boolean,
): ListScroll {
  const animated = !useReducedMotion();
  const list = useRef<FlashListRef<Row>>(null);
  const reached = useRef(destination);
  const isFollowing = useRef(destination.messageId === null);
  const position = useRef<ScrollPosition>({ fromStart: 0, fromEnd: 0 });
  const height = useRef(0);
  const keyboardInset = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const index = rows.findIndex((row) => row.message.id === destination.messageId);

  useEffect(() => {
    if (reached.current === destination) return;
    reached.current = destination;
    isFollowing.current = index < 0;
    if (index < 0) {
      list.current?.scrollToEnd({ animated });
      return;
    }
    void list.current?.scrollToIndex({ index, animated, ...WITH_CONTEXT }).then(() => {
      isFollowing.current ||= shouldFollow(false, position.current, position.current);
    });
  }, [animated, destination, index]);

  function follow(options: { animated: boolean }): void {
    if (isFollowing.current) list.current?.getNativeScrollRef()?.scrollToEnd(options);
  }

  /** The messages hold on to the bottom edge, so a banner that appears above moves none of them. */
  function noteHeight(newHeight: number): void {
    const lost = (height.current || newHeight) - newHeight;
    height.current = newHeight;
    if (isFollowing.current) follow({ animated: false });
    else if (lost !== 0 && newHeight > 0) {
      list.current?.scrollToOffset({
        offset: list.current.getAbsoluteLastScrollOffset() + lost,
        animated: false,
      });
    }
  }

  function noteScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const end = contentSize.height + keyboardInset.current - layoutMeasurement.height;
    const now = { fromStart: contentOffset.y, fromEnd: end - contentOffset.y };
    isFollowing.current = !hasNewer && shouldFollow(isFollowing.current, position.current, now);
    position.current = now;
    setIsFarFromEnd(!isFollowing.current && now.fromEnd > layoutMeasurement.height / 2);
  }

  const listProps: ListScroll['listProps'] = {
    initialScrollIndex: index < 0 ? undefined : index,
    initialScrollIndexParams: index < 0 ? AS_FAR_AS_IT_GOES : WITH_CONTEXT,
    onScroll: ({ nativeEvent }) => noteScroll(nativeEvent),
    onContentSizeChange: () => follow({ animated }),
    onLayout: ({ nativeEvent }) => noteHeight(nativeEvent.layout.height),
    overrideProps: {
      // Android's scroll events leave out the room that is made for the keyboard.
      onContentInsetChange: ({ bottom }: { bottom: number }) => (keyboardInset.current = bottom),
    },
  };
  return { list, listProps, isFarFromEnd };
}
