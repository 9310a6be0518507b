import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineNotice } from '../../../shared/components';
import { useDevice } from '../../../shared/device/Device';
import type { Permission } from '../../../shared/device/permissions';

export function PermissionNotice({ permission }: { permission: Permission }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  return (
    <InlineNotice
      message={t(`media.denied.${permission}`)}
      action={{ label: t('media.openSettings'), onPress: () => void permissions.openSettings() }}
    />
  );
}
