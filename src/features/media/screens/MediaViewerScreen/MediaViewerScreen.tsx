import type { MediaItem } from '@porchlight/contract';
import { useEffect, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { useHistory } from '../../../history';
import { useMediaList } from '../../hooks/useMediaList';
import { useSilenceOnLeaving } from '../../hooks/useSilenceOnLeaving';
import { useMedia } from '../../services/Media';
import { withoutDeleted, type MediaFilter } from '../../services/mediaList';
import { Viewer } from './Viewer';

interface Opened<Among> {
  firstId: string;
  among: Among;
}

export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>): ReactElement {
  const { attachmentId, among } = route.params;
  useSilenceOnLeaving();
  return Array.isArray(among) ? (
    <MessageViewer firstId={attachmentId} among={among} />
  ) : (
    <GalleryViewer firstId={attachmentId} among={among} />
  );
}

function MessageViewer({ firstId, among }: Opened<MediaItem[]>): ReactElement {
  const history = useHistory();
  const [items, setItems] = useState(among);
  useEffect(
    () => history.onReceive((messages) => setItems((known) => withoutDeleted(known, messages))),
    [history],
  );
  return <Viewer items={items} firstId={firstId} />;
}

function GalleryViewer({ firstId, among }: Opened<MediaFilter>): ReactElement {
  const { gallery } = useMedia();
  // If it fails, the next swipe asks again.
  const loadMore = (): void => void gallery.loadMore(among).catch(() => undefined);
  return <Viewer items={useMediaList(among).items} firstId={firstId} onNearEnd={loadMore} />;
}
