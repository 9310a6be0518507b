import type { MediaItem } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InlineNotice } from '../../../../shared/components';
import { useIsOffline } from '../../../../shared/services';
import { PlayerControls } from '../../components/PlayerControls';
import { VoiceClip } from '../../components/VoiceClip';
import type { ShownVideo } from './useVideo';
import { ViewerActions } from './ViewerActions';

interface ViewerFooterProps {
  item: MediaItem;
  video: ShownVideo;
}

export function ViewerFooter({ item, video }: ViewerFooterProps): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-0 bottom-0 z-10 bg-black/70"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="gap-3 px-4 py-3">
        {item.type === 'voice' && <VoiceClip clip={item} />}
        {item.type === 'video' && <VideoControls item={item} video={video} />}
        <ViewerActions item={item} />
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
