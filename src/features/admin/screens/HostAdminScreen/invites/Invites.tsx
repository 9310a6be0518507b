import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton, SkeletonGroup, useSheets } from '../../../../../shared/components';
import { Segment } from '../../../components/Segment';
import { useInvites } from '../../../hooks/useInvites';
import { InviteList } from './InviteList';
import { NewInviteSheet } from './NewInviteSheet';

export function Invites(): ReactElement {
  const { t } = useTranslation();
  const sheets = useSheets();
  const query = useInvites();
  // A new invite gives a fresh list, which starts at the top with that invite open.
  const [createdCode, setCreatedCode] = useState('');
  const adding = {
    label: t('admin.invites.create.title'),
    onPress: () => sheets.open(<NewInviteSheet onCreated={setCreatedCode} />),
  };
  return (
    <Segment query={query} skeleton={<InvitesSkeleton />} adding={adding}>
      {(invites) => <InviteList key={createdCode} invites={invites} />}
    </Segment>
  );
}

function InvitesSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-5">
      <Skeleton className="h-80 rounded-card" />
      <Skeleton className="h-20 rounded-card" />
    </SkeletonGroup>
  );
}
