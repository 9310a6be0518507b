import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, type Confirmation } from '../../../shared/components';
import { useDevice } from '../../../shared/device/Device';
import { useNotifications } from '../services/Notifications';

function describeOffer(canStay: boolean, t: TFunction): Confirmation {
  const detail = canStay
    ? t('notifications.offer.stayConnected')
    : t('notifications.stayConnected.unavailable');
  return {
    title: t('notifications.offer.title'),
    body: `${t('notifications.offer.body')}\n\n${detail}`,
    confirmLabel: canStay ? t('notifications.stayConnected.title') : t('notifications.allow'),
    cancelLabel: t('notifications.offer.decline'),
  };
}

/** Once after joining, offers the permission and, where the phone has it, Stay connected. */
export function useOffer(): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { setup } = useNotifications();
  const canStay = useDevice().stayConnected !== null;

  useEffect(() => {
    const { wasOffered, isAllowed } = setup.store.getState();
    if (wasOffered || (isAllowed && !canStay)) return;
    void setup.markOffered();
    void confirm(describeOffer(canStay, t)).then(async (isAccepted) => {
      if (isAccepted) await (canStay ? setup.setStaysConnected(true) : setup.askPermission());
    });
  }, [canStay, confirm, setup, t]);
}
