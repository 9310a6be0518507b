import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflinePill, Screen, TabHeader } from '../../../../shared/components';
import { useIsOffline } from '../../../../shared/services';
import { BuddyList } from './BuddyList';

export function BuddiesScreen(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('buddies.title')} />
      {isOffline && <OfflinePill message={t('buddies.offline')} className="mx-5 mb-2" />}
      <BuddyList />
    </Screen>
  );
}
