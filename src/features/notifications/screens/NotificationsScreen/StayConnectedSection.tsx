import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { InlineNotice, ListGroup, SwitchRow } from '../../../../shared/components';
import { useDevice } from '../../../../shared/device/Device';
import { useChoices } from '../../hooks/useChoices';
import { useNotifications } from '../../services/Notifications';

export function StayConnectedSection(): ReactElement {
  const { t } = useTranslation();
  const { permissions, stayConnected } = useDevice();
  const { setup } = useNotifications();
  const { staysConnected, hasFailedToStay } = useStore(setup.store);
  const choices = useChoices();

  if (!stayConnected) {
    return <InlineNotice message={t('notifications.stayConnected.unavailable')} />;
  }
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('notifications.stayConnected.title')}
          subtitle={t('notifications.stayConnected.about')}
          value={staysConnected}
          disabled={choices?.allOff}
          onValueChange={(isOn) => void setup.setStaysConnected(isOn)}
        />
      </ListGroup>
      {hasFailedToStay && (
        <InlineNotice
          kind="error"
          message={t('notifications.stayConnected.refused')}
          action={{
            label: t('notifications.permission.openSettings'),
            onPress: () => void permissions.openSettings(),
          }}
        />
      )}
    </>
  );
}
