import { displayAddress, formatInviteCode, type Invite } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card, Text } from '../../../../../shared/components';
import { useServer } from '../../../../../shared/services';
import { describeInvite } from '../../../services/describeInvite';
import { InviteButtons } from './InviteButtons';

export function InviteCard({ invite, now }: { invite: Invite; now: number }): ReactElement {
  const { t } = useTranslation();
  // The public address, as in the link. The host's own phone may have come in by another.
  const { baseUrl } = useServer();
  return (
    <Card className="gap-3">
      <View
        accessible
        role="img"
        aria-label={t('admin.invites.qrCode')}
        className="self-center rounded-field bg-white p-3.5"
      >
        <QRCode value={invite.link} size={148} />
      </View>
      <View>
        <Text selectable variant="heading" className="text-center tracking-[1px]">
          {formatInviteCode(invite.code)}
        </Text>
        <Text selectable variant="small" tone="secondary" className="text-center">
          {displayAddress(baseUrl)}
        </Text>
        <Text variant="small" tone="hint" className="text-center">
          {describeInvite(invite, now, t)}
        </Text>
      </View>
      <InviteButtons invite={invite} />
    </Card>
  );
}
