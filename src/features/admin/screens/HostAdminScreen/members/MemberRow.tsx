import type { User } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SheetAction } from '../../../../../shared/components';
import { useClient } from '../../../../../shared/services';
import { MemberAvatar } from '../../../../members';
import { ManagedRow } from '../../../components/ManagedRow';
import { useHostAction } from '../../../hooks/useHostAction';
import { changeRole, removeMember } from '../../../services/members';

export function MemberRow({ member }: { member: User }): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const action = useHostAction();
  const { id, displayName: name, username, role } = member;
  const otherRole = role === 'host' ? 'member' : 'host';
  const roleLabel = t(`admin.members.${otherRole}.label`);

  function askToChangeRole(): void {
    action.run(() => changeRole(client, member, otherRole), {
      title: t(`admin.members.${otherRole}.title`, { name }),
      body: t(`admin.members.${otherRole}.body`),
      confirmLabel: roleLabel,
    });
  }

  function askToRemove(): void {
    action.run(() => removeMember(client, member), {
      title: t('admin.members.remove.title', { name }),
      body: t('admin.members.remove.body', { name }),
      confirmLabel: t('common.removeNamed', { name }),
      danger: true,
    });
  }

  const row = {
    title: name,
    subtitle: t(`members.handle.${role}`, { username }),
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
