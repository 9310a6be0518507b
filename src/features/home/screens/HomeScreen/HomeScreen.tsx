import type { ReactElement } from 'react';
import { Logo, OfflinePill, Screen, TabHeader } from '../../../../shared/components';
import { useIsOffline, useServer } from '../../../../shared/services';
import { NewDmButton } from '../../../dms';
import { OpenConversations } from './OpenConversations';

export function HomeScreen(): ReactElement {
  const { name } = useServer();
  const isOffline = useIsOffline();
  return (
    <Screen edges={['top']}>
      <TabHeader title={name} leading={<Logo />} trailing={<NewDmButton />} />
      {isOffline && <OfflinePill className="mx-5 mb-2" />}
      <OpenConversations />
    </Screen>
  );
}
