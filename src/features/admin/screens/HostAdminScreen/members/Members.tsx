import type { User } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SectionLabel } from '../../../../../shared/components';
import { useBuddies, useSelf, useMembers } from '../../../../members';
import { Segment } from '../../../components/Segment';
import { MemberRow } from './MemberRow';

export function Members(): ReactElement {
  const query = useMembers();
  return <Segment query={query}>{(members) => <MemberList members={members} />}</Segment>;
}

function MemberList({ members }: { members: User[] }): ReactElement {
  const { t } = useTranslation();
  const me = useSelf();
  const buddies = useBuddies();
  const removed = members.filter((member) => member.removed);
  return (
    <ScrollView contentContainerClassName="px-5 pb-3">
      {me && <MemberRow member={me} />}
      {buddies.map((member) => (
        <MemberRow key={member.id} member={member} />
      ))}
      {removed.length > 0 && (
        <SectionLabel className="pt-4">{t('admin.members.removed')}</SectionLabel>
      )}
      {removed.map((member) => (
        <MemberRow key={member.id} member={member} />
      ))}
    </ScrollView>
  );
}
