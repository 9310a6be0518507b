import { clsx } from 'clsx';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../theme/tokens';

/** One grey shape, on any surface. `className` gives its size and corners. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={clsx('bg-white/10', className)} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  className?: string;
}

/** Makes its shapes pulse together, and reads as one "Loading" to a screen reader. */
export function SkeletonGroup({ children, className }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming<number>(motion.dimmedOpacity, {
      duration: motion.pulseMilliseconds / 2,
    });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulse}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className={className}>
        {children}
      </View>
    </Animated.View>
  );
}

/** Stands in for a list of people or conversations, page margins included. */
export function SkeletonRows({ count = 6 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup className="px-5">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-2.5">
          <Skeleton className="size-12 rounded-full" />
          <View className="flex-1 gap-2.5">
            <Skeleton className={clsx('h-3.5 rounded-full', index % 2 === 0 ? 'w-2/5' : 'w-1/4')} />
            <Skeleton className={clsx('h-3 rounded-full', index % 2 === 0 ? 'w-4/5' : 'w-3/5')} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
