import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Text } from '../../../../shared/components';
import { useOutbox, type ShownMessage } from '../../../outbox';
import { useMessageWrites } from '../../hooks/useMessageWrites';
import { Footnote } from './Footnote';

/** Under a pending message with files: how far they have got, and a way to stop them. */
export function UploadNote({ message }: { message: ShownMessage }): ReactElement {
  const { t } = useTranslation();
  const { askToDelete } = useMessageWrites(message);
  const percent = useStore(useOutbox().uploads.percents, (all) => all[message.id]);

  return (
    <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-2">
      {percent === undefined ? (
        <View className="pb-1">
          <Footnote message={message} showsTime={false} />
        </View>
      ) : (
        <View accessible role="progressbar" className="min-w-28 shrink gap-1">
          <Text variant="caption" tone="hint">
            {t('media.uploading', { percent })}
          </Text>
          <View className="h-1 overflow-hidden rounded-full bg-quiet">
            <View className="h-1 bg-action" style={{ width: `${percent}%` }} />
          </View>
        </View>
      )}
      <Button
        variant="quiet"
        size="small"
        label={t('common.cancel')}
        aria-label={t('media.cancelUpload')}
        onPress={askToDelete}
      />
    </View>
  );
}
