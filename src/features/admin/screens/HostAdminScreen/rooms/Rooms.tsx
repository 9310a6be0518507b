import type { Conversation } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SectionLabel, useSheets } from '../../../../../shared/components';
import { compareNames } from '../../../../../shared/utils/compareNames';
import { useConversations, useTitleOf } from '../../../../conversations';
import { Segment } from '../../../components/Segment';
import { RoomNameSheet } from './RoomNameSheet';
import { ManagedRoom } from './ManagedRoom';

export function Rooms(): ReactElement {
  const { t } = useTranslation();
  const sheets = useSheets();
  const query = useConversations();
  const adding = {
    label: t('admin.rooms.create.title'),
    onPress: () => sheets.open(<RoomNameSheet />),
  };
  return (
    <Segment query={query} adding={adding}>
      {(conversations) => <RoomList conversations={conversations} />}
    </Segment>
  );
}

/** By name, so that a row does not move under the finger when a message arrives. */
function RoomList({ conversations }: { conversations: Conversation[] }): ReactElement {
  const { t } = useTranslation();
  const titleOf = useTitleOf();
  const rooms = conversations
    .filter(({ kind }) => kind === 'room')
    .sort((first, second) => compareNames(titleOf(first), titleOf(second)));
  const open = rooms.filter((room) => !room.archived);
  const archived = rooms.filter((room) => room.archived);
  return (
    <ScrollView contentContainerClassName="px-5">
      {open.map((room) => (
        <ManagedRoom key={room.id} room={room} />
      ))}
      {archived.length > 0 && (
        <SectionLabel className="pt-4">{t('admin.rooms.archived')}</SectionLabel>
      )}
      {archived.map((room) => (
        <ManagedRoom key={room.id} room={room} />
      ))}
    </ScrollView>
  );
}
