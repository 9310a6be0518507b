import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface AvatarStackProps {
  /** Avatars of one size. */
  children: ReactNode;
  max?: number;
}

/** Avatars in an overlapping row. Those past `max` are left out, with no count. */
export function AvatarStack({ children, max = 3 }: AvatarStackProps): ReactElement {
  const shown = Children.toArray(children).slice(0, max);
  return (
    <View className="flex-row">
      {Children.map(shown, (avatar, index) => (
        <View className={clsx('rounded-full bg-page p-0.5', index > 0 && '-ml-3')}>{avatar}</View>
      ))}
    </View>
  );
}

/** Two avatars of 32, corner to corner in the space of one of 48, for a DM with several friends. */
export function AvatarPair({ children }: { children: ReactNode }): ReactElement {
  const [back, front] = Children.toArray(children);
  return (
    <View className="size-12">
      {back}
      <View className="absolute -bottom-0.5 -right-0.5 rounded-full bg-page p-0.5">{front}</View>
    </View>
  );
}
