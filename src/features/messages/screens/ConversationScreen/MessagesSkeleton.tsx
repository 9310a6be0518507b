import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../../../shared/components';

const BUBBLES = [
  { isOwn: false, size: 'h-11 w-3/5' },
  { isOwn: false, size: 'h-16 w-2/3' },
  { isOwn: true, size: 'h-11 w-1/2' },
  { isOwn: false, size: 'h-11 w-2/5' },
  { isOwn: true, size: 'h-16 w-2/3' },
];

export function MessagesSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-end overflow-hidden">
      <SkeletonGroup className="gap-5 p-4">
        {BUBBLES.map(({ isOwn, size }, index) => (
          <View key={index} className={clsx('flex-row gap-2', isOwn && 'justify-end')}>
            {!isOwn && <Skeleton className="size-8 rounded-full" />}
            <Skeleton className={clsx('rounded-bubble', size)} />
          </View>
        ))}
      </SkeletonGroup>
    </View>
  );
}
