import type { User } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SheetAction } from '../../../../../shared/components';
import { useClient } from '../../../../../shared/services';
import { MemberAvatar, receiveMember } from '../../../../members';
import { ManagedRow } from '../../../components/ManagedRow';
import { useHostAction } from '../../../hooks/useHostAction';

export function MemberRow({ member }: { member: User }): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const action = useHostAction();
  const { id, displayName: name, username, role } = member;
  const otherRole = role === 'host' ? 'member' : 'host';
  const roleLabel = t(`admin.members.${otherRole}.label`);

  async function changeRole(): Promise<void> {
    receiveMember(client, await client.api.patch<User>(`/members/${id}`, { role: otherRole }));
  }

  async function remove(): Promise<void> {
    await client.api.delete(`/members/${id}`);
    receiveMember(client, { ...member, role: 'member', removed: true });
  }

  function askToChangeRole(): void {
    action.run(changeRole, {
      title: t(`admin.members.${otherRole}.title`, { name }),
      body: t(`admin.members.${otherRole}.body`, { name }),
      confirmLabel: roleLabel,
    });
  }

  function askToRemove(): void {
    action.run(remove, {
      title: t('admin.members.remove.title', { name }),
      body: t('admin.members.remove.body', { name }),
      confirmLabel: t('common.removeNamed', { name }),
      danger: true,
    });
  }

  const row = {
    title: name,
    subtitle: t(`admin.handle.${role}`, { username }),
    leading: <MemberAvatar userId={id} />,
  };
  if (member.removed || id === client.userId) return <ListRow {...row} />;
  return (
    <ManagedRow {...row} isBusy={action.isRunning}>
      <SheetAction icon="shield-checkmark-outline" label={roleLabel} onPress={askToChangeRole} />
      <SheetAction
        icon="person-remove-outline"
        label={t('admin.members.remove.label')}
        danger
        onPress={askToRemove}
      />
    </ManagedRow>
  );
}
