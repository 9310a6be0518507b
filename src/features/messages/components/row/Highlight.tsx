import { SECOND, type Message } from '@porchlight/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { summarizeMessage } from '../../../conversations';
import { HIGHLIGHT_MILLISECONDS } from '../../services/Jumps';

interface HighlightProps {
  message: Message;
  onDrawn: () => void;
}

/** A glow behind the message that was jumped to. A screen reader reads the message out instead. */
export function Highlight({ message, onDrawn }: HighlightProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useAnnouncement(summarizeMessage(message, t));

  useEffect(() => {
    const fade = withTiming<number>(0, { duration: SECOND });
    // Reduce Motion would skip the wait, and the glow would never be seen.
    opacity.set(withDelay(HIGHLIGHT_MILLISECONDS - SECOND, fade, ReduceMotion.Never));
    onDrawn();
  }, [onDrawn, opacity]);

  return (
    <Animated.View testID={`highlight-${message.id}`} style={[StyleSheet.absoluteFill, fading]}>
      <View className="flex-1 bg-action/15" />
    </Animated.View>
  );
}
