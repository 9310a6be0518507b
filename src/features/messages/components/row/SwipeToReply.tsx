import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../../shared/components';
import { useDevice } from '../../../../shared/device/Device';
import { motion } from '../../../../shared/theme/tokens';

const START_DISTANCE = 16;
const REPLY_DISTANCE = 56;
const FURTHEST = 72;
/** A finger that first moves this far up, down or right is scrolling or going back. */
const STRAY_DISTANCE = 10;

interface SwipeToReplyProps {
  /** Without it, the message stays put. */
  onReply: (() => void) | undefined;
  children: ReactNode;
}

/** The swipe goes left, because on iOS a swipe to the right goes back. */
export function SwipeToReply({ onReply, children }: SwipeToReplyProps): ReactElement {
  const { light: tick } = useDevice().haptics;
  const pulled = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: -pulled.get() }] }));

  const swipe = usePanGesture({
    enabled: onReply !== undefined,
    activeOffsetX: -START_DISTANCE,
    failOffsetX: STRAY_DISTANCE,
    failOffsetY: [-STRAY_DISTANCE, STRAY_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      const distance = clamp(-translationX, 0, FURTHEST);
      if (distance >= REPLY_DISTANCE && pulled.get() < REPLY_DISTANCE) scheduleOnRN(tick);
      pulled.set(distance);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (onReply && !canceled && pulled.get() >= REPLY_DISTANCE) scheduleOnRN(onReply);
      pulled.set(withTiming(0, { duration: motion.sheetMilliseconds }));
    },
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={sliding}>
        {children}
        <View className="absolute inset-y-0 left-full justify-center">
          <View className="size-9 items-center justify-center rounded-full bg-quiet">
            <Icon name="arrow-undo" size={18} tone="action" />
          </View>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
