import type { MediaItem } from '@porchlight/contract';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { spokenActions } from '../../../../shared/utils/spokenActions';
import { describeAttachment } from '../../services/describeAttachment';
import { Page } from './Page';

const GAP = 16;

interface PagesProps {
  items: MediaItem[];
  shown: MediaItem;
  /** Drawn over the shown item's poster. */
  video: ReactNode;
  onShow: (item: MediaItem) => void;
  onTap: () => void;
}

/** Swipes and zooms. It takes every touch, so all controls lie outside it. */
export function Pages({ items, shown, video, onShow, onTap }: PagesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const index = items.indexOf(shown);
  const gallery = useRef<GalleryRefType>(null);
  const galleryIndex = useRef(index);

  useLayoutEffect(() => {
    if (galleryIndex.current !== index) gallery.current?.setIndex(index);
    galleryIndex.current = index;
  }, [index]);

  // The gallery keeps its first listener, or calls each new one at once, so it gets a stable one.
  const [reached, setReached] = useState(index);
  const followSwipe = useEffectEvent(() => {
    const item = items[reached];
    if (!item || reached === galleryIndex.current) return;
    galleryIndex.current = reached;
    onShow(item);
  });
  useEffect(() => followSwipe(), [reached]);

  function closeIfDown(direction: string): void {
    if (direction === 'down' && gallery.current?.getState().scale === 1) navigation.goBack();
  }

  const stepTo = (item?: MediaItem): (() => void) | undefined => item && (() => onShow(item));
  return (
    <View
      accessible
      role="img"
      aria-label={describeAttachment(shown, t)}
      {...spokenActions([
        { label: t('gallery.viewer.next'), run: stepTo(items[index + 1]) },
        { label: t('gallery.viewer.previous'), run: stepTo(items[index - 1]) },
      ])}
      className="flex-1"
    >
      <Gallery
        ref={gallery}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={(item) => <Page item={item}>{item === shown && video}</Page>}
        initialIndex={index}
        windowSize={3}
        gap={GAP}
        tapOnEdgeToItem={false}
        onIndexChange={setReached}
        onTap={onTap}
        onSwipe={closeIfDown}
      />
    </View>
  );
}
