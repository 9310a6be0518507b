import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../../../shared/theme/tokens';

const WIDEST_GLOW = 1.12;

/** The ring around someone who is speaking. With Reduce Motion, Reanimated holds its glow still. */
export function Halo(): ReactElement {
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    const swell = withTiming<number>(WIDEST_GLOW, { duration: motion.pulseMilliseconds / 2 });
    scale.set(withRepeat(swell, -1, true));
  }, [scale]);

  return (
    <View className="absolute -inset-1.5">
      <Animated.View style={[StyleSheet.absoluteFill, pulse]}>
        <View className="flex-1 rounded-full bg-live/20" />
      </Animated.View>
      <View className="flex-1 rounded-full border-[3px] border-live bg-page" />
    </View>
  );
}
