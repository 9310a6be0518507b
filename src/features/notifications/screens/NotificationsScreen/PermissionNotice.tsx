import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { InlineNotice } from '../../../../shared/components';
import { useDevice } from '../../../../shared/device/Device';
import { useNotifications } from '../../services/Notifications';

export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const { setup } = useNotifications();
  const { isAllowed, hasSystemAnswered } = useStore(setup.store);

  if (isAllowed) return null;
  if (!hasSystemAnswered) {
    return (
      <InlineNotice
        icon="notifications-outline"
        message={t('notifications.permission.unasked')}
        action={{
          label: t('notifications.permission.ask'),
          onPress: () => void setup.askPermission(),
        }}
      />
    );
  }
  return (
    <InlineNotice
      icon="notifications-off-outline"
      message={t('notifications.permission.blocked')}
      action={{
        label: t('notifications.permission.openSettings'),
        onPress: () => void permissions.openSettings(),
      }}
    />
  );
}
