import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ErrorState, Skeleton, SkeletonGroup } from '../../../../shared/components';
import { describeError, useIsOffline } from '../../../../shared/services';
import { useNotifications } from '../../services/Notifications';

/** Stands in for the switches on a phone that has never had the member's choices. */
export function MissingChoices(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useNotifications();
  const error = useStore(preferences.store, (state) => state.error);
  const isOffline = useIsOffline();

  if (error || isOffline) {
    const cause = error ? describeError(error, t) : t('errors.noAnswer');
    return (
      <View className="-mx-5 min-h-80">
        <ErrorState cause={cause} onRetry={() => void preferences.load()} />
      </View>
    );
  }
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-14 rounded-card" />
      <Skeleton className="h-3 w-1/3 rounded-full" />
      <Skeleton className="h-96 rounded-card" />
    </SkeletonGroup>
  );
}
