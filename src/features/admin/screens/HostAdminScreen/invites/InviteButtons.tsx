import { formatInviteCode, type Invite } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, useToast } from '../../../../../shared/components';
import { describeError, useClient, useIsOffline, useServer } from '../../../../../shared/services';
import { useHostAction } from '../../../hooks/useHostAction';
import { revokeInvite } from '../../../services/invites';

export function InviteButtons({ invite: { code, link } }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const { name } = useServer();
  const toast = useToast();
  const isOffline = useIsOffline();
  const action = useHostAction();

  function share(): void {
    client.device.links
      .share(t('admin.invites.message', { name, link }))
      .catch((error: unknown) => toast.error(describeError(error, t)));
  }

  function copy(): void {
    client.device.clipboard.write(link);
    toast.show(t('admin.invites.copied'));
  }

  function revoke(): void {
    action.run(() => revokeInvite(client, code), {
      title: t('admin.invites.revoke.title'),
      body: t('admin.invites.revoke.body', { code: formatInviteCode(code) }),
      confirmLabel: t('admin.invites.revoke.confirm'),
      danger: true,
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label={t('common.share')} size="medium" className="grow" onPress={share} />
      <Button
        label={t('common.copy')}
        variant="quiet"
        size="medium"
        className="grow"
        onPress={copy}
      />
      <Button
        label={t('admin.invites.revoke.label')}
        variant="quiet"
        tone="danger"
        size="medium"
        className="grow"
        disabled={isOffline}
        loading={action.isRunning}
        onPress={revoke}
      />
    </View>
  );
}
