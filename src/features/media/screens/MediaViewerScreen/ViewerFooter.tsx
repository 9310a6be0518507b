import type { MediaItem } from '@porchlight/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, InlineNotice } from '../../../../shared/components';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { useIsOffline } from '../../../../shared/services';
import { PlayerControls } from '../../components/PlayerControls';
import { VoiceClip } from '../../components/VoiceClip';
import { useExport } from '../../hooks/useExport';
import type { ShownVideo } from './useVideo';

interface ViewerFooterProps {
  item: MediaItem;
  video: ShownVideo;
}

export function ViewerFooter({ item, video }: ViewerFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { bottom, left, right } = useSafeAreaInsets();
  const sharing = useMutation({ mutationFn: useExport().share });
  const { conversationId, messageId } = item;

  return (
    <View
      className="absolute inset-x-0 bottom-0 z-10 bg-black/70"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="gap-3 px-5 py-3">
        {item.type === 'voice' && <VoiceClip clip={item} />}
        {item.type === 'video' && <VideoControls item={item} video={video} />}
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="quiet"
            label={t('gallery.viewer.openInConversation')}
            // With no conversation beneath the viewer, this takes the viewer's place.
            onPress={() => navigation.popTo('Conversation', { conversationId, messageId })}
            className="max-w-full grow"
          />
          <Button
            icon="share-outline"
            label={t('common.share')}
            loading={sharing.isPending}
            onPress={() => sharing.mutate(item)}
            className="grow"
          />
        </View>
      </View>
    </View>
  );
}

function VideoControls({ item, video }: ViewerFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!video.problem) return <PlayerControls attachment={item} transport={video} />;
  if (video.problem === 'inCall') return <InlineNotice message={t('media.inCall.video')} />;
  if (isOffline) {
    return <InlineNotice icon="cloud-offline-outline" message={t('media.videoOffline')} />;
  }
  return (
    <InlineNotice
      kind="error"
      message={t('media.videoFailed')}
      action={{ label: t('common.tryAgain'), onPress: video.retry }}
    />
  );
}
