import { PUSH_KINDS } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListRow } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useChoices } from '../hooks/useChoices';
import { useNotifications } from '../services/Notifications';

/** It says On only if a notification can really show on this phone. */
export function NotificationsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const choices = useChoices();
  const isAllowed = useStore(useNotifications().setup.store, (state) => state.isAllowed);
  const isOn = isAllowed && !choices?.allOff && PUSH_KINDS.some((kind) => choices?.[kind]);
  const value = isOn ? t('notifications.on') : t('notifications.off');
  return (
    <ListRow
      icon="notifications-outline"
      title={t('notifications.title')}
      value={choices ? value : undefined}
      chevron
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
