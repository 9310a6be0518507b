import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// NativeWind ignores `className` on an animated component, so the classes pass through it under
// another name.
function StyledPressable({
  classes,
  ...props
}: TouchableProps & { classes: string }): ReactElement {
  return <Pressable {...props} className={classes} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

/** The base of every control: a 44 pt target that shrinks when pressed, or dims with Reduce Motion. */
export function Touchable({
  className,
  style,
  onPressIn,
  onPressOut,
  ...props
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const depth = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: interpolate(depth.get(), [0, 1], [1, motion.dimmedOpacity]) }
      : { transform: [{ scale: interpolate(depth.get(), [0, 1], [1, motion.pressedScale]) }] },
  );

  function pressTo(target: number): void {
    depth.set(withTiming(target, { duration: motion.pressMilliseconds }));
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      classes={clsx('touch-target', className)}
      style={[style, pressedStyle]}
      onPressIn={(event) => {
        pressTo(1);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressTo(0);
        onPressOut?.(event);
      }}
    />
  );
}
