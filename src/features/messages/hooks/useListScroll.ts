import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Destination } from '../services/Jumps';
import { ListScroller, WITH_CONTEXT } from '../services/ListScroller';
import { keyOf, type ListItem } from '../services/rows';

/** The list would open at the top of its last message, which may be taller than the screen. */
const AS_FAR_AS_IT_GOES = { viewOffset: 1_000_000 };

interface ListScroll {
  list: ListScroller['list'];
  listProps: Partial<FlashListProps<ListItem>>;
  isFarFromEnd: boolean;
}

/** Opens the list at its destination, takes it to each new one, and tells its scroller the rest. */
export function useListScroll(
  items: ListItem[],
  destination: Destination,
  hasNewer: boolean,
): ListScroll {
  const index = items.findIndex((item) => keyOf(item) === destination.messageId);
  const isMotionReduced = useReducedMotion();
  const [scroller] = useState(() => new ListScroller(index < 0, !isMotionReduced));
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const reached = useRef(destination);

  useEffect(() => {
    scroller.hasNewer = hasNewer;
  }, [hasNewer, scroller]);

  useEffect(() => {
    // FlashList holds no row in place during a jump, so a page that arrives then needs a new aim.
    if (reached.current === destination && !scroller.isJumping) return;
    reached.current = destination;
    if (index < 0) scroller.toEnd();
    else void scroller.toIndex(index);
  }, [destination, index, scroller]);

  function noteScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const end = contentSize.height - layoutMeasurement.height;
    scroller.noteScroll({ offset: contentOffset.y, end });
    setIsFarFromEnd(end - contentOffset.y > layoutMeasurement.height / 2);
  }

  const listProps: ListScroll['listProps'] = {
    initialScrollIndex: index < 0 ? undefined : index,
    initialScrollIndexParams: index < 0 ? AS_FAR_AS_IT_GOES : WITH_CONTEXT,
    onLoad: () => scroller.noteFirstLayout(),
    onScroll: ({ nativeEvent }) => noteScroll(nativeEvent),
    onContentSizeChange: () => scroller.noteNewContent(),
    onLayout: ({ nativeEvent }) => scroller.noteHeight(nativeEvent.layout.height),
    overrideProps: {
      // Android's scroll events leave out the room that is made for the keyboard.
      onContentInsetChange: ({ bottom }: { bottom: number }) => scroller.noteKeyboardInset(bottom),
    },
  };
  return { list: scroller.list, listProps, isFarFromEnd };
}
