import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, IconButton, Touchable } from '../../../shared/components';
import type { LocalFile } from '../../../shared/device/files';
import { Thumbnail, useMedia, VoiceClip } from '../../media';
import { showLocalFile } from '../../outbox';
import { useDrafts } from '../services/Drafts';

interface DraftFilesProps {
  conversationId: string;
  files: LocalFile[];
  onRemoved: () => void;
}

/** What is about to be sent, each with a way to take it out. */
export function DraftFiles({ conversationId, files, onRemoved }: DraftFilesProps): ReactElement {
  const { t } = useTranslation();
  const drafts = useDrafts();
  const { clips } = useMedia();
  const recording = files.find(({ type }) => type === 'voice');
  const picked = files.filter((file) => file !== recording);

  function remove(file: LocalFile): void {
    if (file === recording) void clips.silence();
    drafts.removeFile(conversationId, file);
    onRemoved();
  }

  return (
    <>
      {recording && (
        <View className="flex-row items-center rounded-sheet bg-field px-1 py-0.5">
          <View className="flex-1">
            <VoiceClip clip={showLocalFile(recording)} />
          </View>
          <IconButton
            icon="trash-outline"
            iconSize={20}
            tone="danger"
            label={t('recorder.discard')}
            onPress={() => remove(recording)}
          />
        </View>
      )}
      {picked.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          className="-mx-3"
          contentContainerClassName="gap-2 px-3"
        >
          {picked.map((file) => (
            <View key={file.id} className="size-20 overflow-hidden rounded-field">
              <Thumbnail attachment={showLocalFile(file)} version="thumbnail" />
              <Touchable
                aria-label={t('common.removeNamed', { name: file.fileName })}
                onPress={() => remove(file)}
                className="absolute right-0 top-0 items-end p-1"
              >
                <View className="size-6 items-center justify-center rounded-full bg-black/70">
                  <Icon name="close" size={16} tone="white" />
                </View>
              </Touchable>
            </View>
          ))}
        </ScrollView>
      )}
    </>
  );
}
