import type { Conversation } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoomTile, SheetAction, useSheets } from '../../../../../shared/components';
import { useClient } from '../../../../../shared/services';
import { ManagedRow } from '../../../components/ManagedRow';
import { useHostAction } from '../../../hooks/useHostAction';
import { updateRoom } from '../../../services/rooms';
import { RoomNameSheet } from './RoomNameSheet';

export function ManagedRoom({ room }: { room: Conversation }): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const sheets = useSheets();
  const action = useHostAction();
  const name = room.name ?? '';

  function rename(): void {
    sheets.open(<RoomNameSheet room={room} />);
  }

  function archive(): void {
    action.run(() => updateRoom(client, room.id, { archived: true }), {
      title: t('admin.rooms.archive.title', { name }),
      body: t('admin.rooms.archive.body'),
      confirmLabel: t('admin.rooms.archive.confirm'),
    });
  }

  function bringBack(): void {
    action.run(() => updateRoom(client, room.id, { archived: false }));
  }

  return (
    <ManagedRow title={name} leading={<RoomTile name={name} />} isBusy={action.isRunning}>
      <SheetAction icon="pencil-outline" label={t('admin.rooms.rename.title')} onPress={rename} />
      {room.archived ? (
        <SheetAction
          icon="arrow-undo-outline"
          label={t('admin.rooms.bringBack')}
          onPress={bringBack}
        />
      ) : (
        <SheetAction
          icon="archive-outline"
          label={t('admin.rooms.archive.label')}
          onPress={archive}
        />
      )}
    </ManagedRow>
  );
}
