import { zodResolver } from '@hookform/resolvers/zod';
import { roomNameSchema, type Conversation } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { FormField, SheetTitle } from '../../../../../shared/components';
import { useClient, useIsOffline } from '../../../../../shared/services';
import { SubmitFooter } from '../../../../auth';
import { useSheetSubmission } from '../../../hooks/useSheetSubmission';
import { createRoom, updateRoom } from '../../../services/rooms';

const roomFormSchema = z.object({ name: roomNameSchema });

/** Renames the room or, given none, makes a new one. */
export function RoomNameSheet({ room }: { room?: Conversation }): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(roomFormSchema),
    defaultValues: { name: room?.name ?? '' },
  });
  const submission = useSheetSubmission(form, ({ name }) =>
    room ? updateRoom(client, room.id, { name }) : createRoom(client, name),
  );

  const purpose = room ? 'rename' : 'create';
  return (
    <View className="gap-4">
      <SheetTitle>{t(`admin.rooms.${purpose}.title`)}</SheetTitle>
      <FormField
        control={form.control}
        name="name"
        label={t('admin.rooms.name')}
        hint={t(`admin.rooms.${purpose}.hint`)}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submission.onSubmit}
      />
      <SubmitFooter
        label={t(`admin.rooms.${purpose}.submit`)}
        isOffline={isOffline}
        {...submission}
      />
    </View>
  );
}
