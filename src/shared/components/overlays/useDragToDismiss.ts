import { useRef } from 'react';
import type { GestureResponderHandlers, ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../theme/tokens';

const DISMISS_DISTANCE = 64;

interface Drag {
  /** For the handle. */
  handlers: GestureResponderHandlers;
  /** For the panel that follows the finger. */
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

export function useDragToDismiss(onDismiss: () => void): Drag {
  const startY = useRef(0);
  const distance = useSharedValue(0);
  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: distance.get() }],
  }));

  function slideBack(): void {
    distance.set(withTiming(0, { duration: motion.pressMilliseconds }));
  }

  const handlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => {
      startY.current = nativeEvent.pageY;
    },
    onResponderMove: ({ nativeEvent }) =>
      distance.set(Math.max(0, nativeEvent.pageY - startY.current)),
    onResponderRelease: ({ nativeEvent }) => {
      if (nativeEvent.pageY - startY.current > DISMISS_DISTANCE) onDismiss();
      else slideBack();
    },
    onResponderTerminate: slideBack,
  };

  return { handlers, style };
}
