import type { Conversation } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SectionLabel, useSheets } from '../../../../../shared/components';
import { useConversations, useTitleOf } from '../../../../conversations';
import { Segment } from '../../../components/Segment';
import { RoomNameSheet } from './RoomNameSheet';
import { RoomRow } from './RoomRow';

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
    .sort((first, second) => titleOf(first).localeCompare(titleOf(second)));
  const open = rooms.filter((room) => !room.archived);
  const archived = rooms.filter((room) => room.archived);
  return (
    <ScrollView contentContainerClassName="px-5">
      {open.map((room) => (
        <RoomRow key={room.id} room={room} />
      ))}
      {archived.length > 0 && (
        <SectionLabel className="pt-4">{t('admin.rooms.archived')}</SectionLabel>
      )}
      {archived.map((room) => (
        <RoomRow key={room.id} room={room} />
      ))}
    </ScrollView>
  );
}
