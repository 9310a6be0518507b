import { MEGABYTE } from '@porchlight/contract';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Picture } from '../../../shared/components';
import type { ShownAttachment } from '../../outbox';
import { routeOf } from '../services/attachments';
import { useMedia } from '../services/Media';

/** A larger GIF moves only once it is opened. */
const LARGEST_MOVING_BYTES = 10 * MEGABYTE;

export interface AttachmentPictureProps {
  attachment: ShownAttachment;
  /** "moving" is the thumbnail, except for a GIF. */
  version: 'thumbnail' | 'moving' | 'full';
}

/** Null for a video that came with no poster. */
function keyOf({ attachment, version }: AttachmentPictureProps): string | null {
  const { mime, bytes, storageKey, thumbnailKey } = attachment;
  const moves = version === 'moving' && mime === 'image/gif' && bytes <= LARGEST_MOVING_BYTES;
  return moves || version === 'full' ? storageKey : thumbnailKey;
}

/** Covers its parent with a photo or a video's poster, from the phone or from the server. */
export function AttachmentPicture(props: AttachmentPictureProps): ReactElement {
  const { files } = useMedia();
  const { id, messageId, type, local } = props.attachment;
  const key = keyOf(props);
  useEffect(() => {
    if (messageId && key) files.note(messageId, key);
  }, [files, messageId, key]);

  const path = type === 'photo' ? local?.path : local?.posterPath;
  if (path) return <Picture key={id} address={{ path }} />;
  if (!key) {
    return (
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="videocam-outline" size={28} tone="idle" />
      </View>
    );
  }
  // The full picture is drawn over its thumbnail, which is better than an icon.
  const fallback = props.version !== 'full' && <Icon name="image-outline" size={28} tone="idle" />;
  return <Picture key={id} address={{ route: routeOf(key) }} fallback={fallback} />;
}
