import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SheetAction, Text, useSheets, useToast } from '../../../../shared/components';
import { useClient } from '../../../../shared/services';
import { useStartDraft } from '../../../composer';
import { summarizeMessage } from '../../../conversations';
import { useExport } from '../../../media';
import type { ShownMessage } from '../../../outbox';
import { useLiveMessage } from '../../hooks/useLiveMessage';
import { useMessageWrites } from '../../hooks/useMessageWrites';
import { canEdit, canRespondTo } from '../../services/abilities';
import { QuickReactions } from './QuickReactions';
import { WhoReacted } from './WhoReacted';

interface MessageSheetProps {
  opened: ShownMessage;
  isReadOnly: boolean;
}

/** What a long press on a message offers. */
export function MessageSheet({ opened, isReadOnly }: MessageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { device, userId } = useClient();
  const sheets = useSheets();
  const toast = useToast();
  const message = useLiveMessage(opened);
  const { askToDelete } = useMessageWrites(message);
  const { startReply, startEdit } = useStartDraft();
  const { save } = useExport();
  const { attachments } = message;
  const isOwn = message.senderId === userId;
  const canRespond = canRespondTo(message, isReadOnly);

  // The composer cannot take the keyboard until the sheet has gone.
  function compose(start: typeof startReply): void {
    void sheets.close().then(() => start(message));
  }

  function copy(): void {
    device.clipboard.write(message.body);
    toast.show(t('common.copied'));
    void sheets.close();
  }

  return (
    <View>
      <View className="mb-2 rounded-field bg-card px-4 py-2.5">
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {summarizeMessage(message, t)}
        </Text>
      </View>
      {canRespond && <QuickReactions message={message} />}
      {canRespond && (
        <SheetAction
          icon="arrow-undo-outline"
          label={t('messages.actions.reply')}
          onPress={() => compose(startReply)}
        />
      )}
      {message.body !== '' && (
        <SheetAction icon="copy-outline" label={t('messages.actions.copy')} onPress={copy} />
      )}
      {attachments.length > 0 && !message.localState && (
        <SheetAction
          icon="download-outline"
          label={t('media.save', { count: attachments.length })}
          onPress={() => void sheets.close().then(() => save(attachments))}
        />
      )}
      {message.reactions.length > 0 && (
        <SheetAction
          icon="happy-outline"
          label={t('messages.actions.whoReacted')}
          onPress={() => sheets.open(<WhoReacted opened={message} />)}
        />
      )}
      {isOwn && canEdit(message, isReadOnly, device.clock.now()) && (
        <SheetAction
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => compose(startEdit)}
        />
      )}
      {isOwn && !message.deleted && (
        <SheetAction danger icon="trash-outline" label={t('common.delete')} onPress={askToDelete} />
      )}
    </View>
  );
}
