import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '../../../../shared/components';
import { describeFailure, type Entry, type ShownMessage } from '../../../outbox';
import { useMessageWrites } from '../../hooks/useMessageWrites';

interface FailureNoteProps {
  message: ShownMessage;
  entry: Entry;
}

/** Why a send, an edit or a delete failed, with a way to try again and a way to give up. */
export function FailureNote({ message, entry }: FailureNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const { askToDelete, discard, retry } = useMessageWrites(message);
  const { kind, failure } = entry;
  if (!failure || kind === 'read') return null;

  const undo = t(kind === 'edit' ? 'messages.actions.discardEdit' : 'messages.actions.keepMessage');
  return (
    <View className="max-w-full items-end pt-1">
      <View className="max-w-full flex-row items-center gap-1 px-1.5">
        <Icon name="alert-circle" size={14} tone="danger" />
        <Text role="alert" variant="caption" tone="danger" className="shrink">
          {describeFailure(kind, failure, t)}
        </Text>
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end gap-2 pt-1">
        <Button
          variant="quiet"
          size="small"
          label={kind === 'send' ? t('common.delete') : undo}
          onPress={kind === 'send' ? askToDelete : () => discard(entry)}
        />
        <Button size="small" label={t('common.retry')} onPress={() => retry(entry)} />
      </View>
    </View>
  );
}
