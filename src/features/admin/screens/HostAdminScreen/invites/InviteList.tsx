import { formatInviteCode, isInviteOpen, type Invite } from '@porchlight/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card, EmptyState, Icon, ListRow, Text } from '../../../../../shared/components';
import { useNow } from '../../../../../shared/hooks/useNow';
import { describeInvite } from '../../../services/describeInvite';
import { InviteCard } from './InviteCard';

/** One invite at a time shows its QR code, so that a camera cannot catch the wrong one. */
export function InviteList({ invites }: { invites: Invite[] }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [chosenCode, setChosenCode] = useState<string | null>(null);
  const open = invites.filter((invite) => isInviteOpen(invite, now));
  const ended = invites.filter((invite) => !open.includes(invite));
  const shown = open.find(({ code }) => code === chosenCode) ?? open[0];

  if (invites.length === 0) {
    return (
      <EmptyState
        icon="mail-open-outline"
        title={t('admin.invites.empty.title')}
        body={t('admin.invites.empty.body')}
      />
    );
  }
  return (
    <ScrollView contentContainerClassName="gap-3 px-5 pb-3">
      {open.map((invite) =>
        invite === shown ? (
          <InviteCard key={invite.code} invite={invite} now={now} />
        ) : (
          <Card key={invite.code} padded={false} className="px-4 py-1">
            <ListRow
              title={formatInviteCode(invite.code)}
              subtitle={describeInvite(invite, now, t)}
              trailing={<Icon name="chevron-down" size={16} tone="hint" />}
              onPress={() => setChosenCode(invite.code)}
            />
          </Card>
        ),
      )}
      {ended.map((invite) => (
        <Card key={invite.code} accessible>
          <Text tone="hint">{formatInviteCode(invite.code)}</Text>
          <Text variant="small" tone="hint">
            {describeInvite(invite, now, t)}
          </Text>
        </Card>
      ))}
    </ScrollView>
  );
}
