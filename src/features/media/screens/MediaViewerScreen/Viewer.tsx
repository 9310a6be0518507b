import type { MediaItem } from '@porchlight/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToast } from '../../../../shared/components';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { isPicture } from '../../services/attachments';
import { useMedia } from '../../services/Media';
import { Pages } from './Pages';
import { useVideo } from './useVideo';
import { ViewerFooter } from './ViewerFooter';
import { ViewerHeader } from './ViewerHeader';

const NEAR_END = 5;

interface ViewerProps {
  items: MediaItem[];
  firstId: string;
  onNearEnd?: () => void;
}

export function Viewer({ items, firstId, onNearEnd }: ViewerProps): ReactElement {
  const { clips } = useMedia();
  // By id, because arrivals and deletes move an item's place.
  const [shownId, setShownId] = useState(firstId);
  const [wantsControls, setWantsControls] = useState(true);
  const shown = items.find(({ id }) => id === shownId);
  // Only a picture has anything to see beneath them.
  const hasControls = wantsControls || (shown && !isPicture(shown));
  const video = useVideo(shown);
  useCloseWhenGone(shown === undefined);

  function show(item: MediaItem): void {
    setShownId(item.id);
    video.reset();
    void clips.silence();
    if (hasControls || item.type !== 'photo') setWantsControls(true);
    if (items.slice(-NEAR_END).includes(item)) onNearEnd?.();
  }

  return (
    <View className="flex-1 bg-black">
      {shown && (
        <>
          {hasControls && <ViewerHeader item={shown} />}
          <Pages
            items={items}
            shown={shown}
            video={video.view}
            onShow={show}
            onTap={() => setWantsControls((wanted) => !wanted)}
          />
          {hasControls && <ViewerFooter item={shown} video={video} />}
        </>
      )}
    </View>
  );
}

function useCloseWhenGone(isGone: boolean): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const shouldClose = useIsFocused() && isGone;
  useEffect(() => {
    if (!shouldClose) return;
    toast.show(t('gallery.viewer.gone'));
    navigation.goBack();
  }, [shouldClose, navigation, t, toast]);
}
