import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { I18nManager, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion } from '../../theme/tokens';

const THUMB_TRAVEL = I18nManager.isRTL ? -20 : 20;

/** Only the picture of a switch. `SwitchRow` makes the whole row the control. */
export function Switch({ value }: { value: boolean }): ReactElement {
  const offset = value ? THUMB_TRAVEL : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: motion.pressMilliseconds }) }],
  }));
  return (
    <View
      className={clsx('w-[50px] rounded-full p-[3px]', value ? 'bg-switch-on' : 'bg-switch-off')}
    >
      <Animated.View style={thumbStyle}>
        <View className="size-6 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}
