import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../shared/components';
import { isPicture } from '../services/attachments';
import { formatLength } from '../services/describeAttachment';
import { AttachmentPicture, type AttachmentPictureProps } from './AttachmentPicture';

/** A tile does not grow with its text. */
export const TILE_TEXT_SCALE = 1.3;

/** Fills a tile: a photo, a video with its length, or a file with its name. */
export function Thumbnail({ attachment, version }: AttachmentPictureProps): ReactElement {
  if (!isPicture(attachment)) {
    return (
      <View className="flex-1 items-center justify-center gap-1 bg-card px-1.5">
        <Icon name="document-text" size={28} tone="action" />
        <Text
          variant="caption"
          tone="secondary"
          numberOfLines={2}
          maxFontSizeMultiplier={TILE_TEXT_SCALE}
          className="max-w-full text-center"
        >
          {attachment.fileName}
        </Text>
      </View>
    );
  }

  return (
    <View className="flex-1 bg-field">
      <AttachmentPicture attachment={attachment} version={version} />
      {attachment.type === 'video' && (
        <View className="absolute bottom-1.5 left-1.5 min-h-6 flex-row items-center gap-1 rounded-full bg-black/70 px-2">
          <Icon name="play" size={12} tone="white" />
          {attachment.durationSec !== null && (
            <Text
              variant="caption"
              weight="medium"
              tone="white"
              maxFontSizeMultiplier={TILE_TEXT_SCALE}
            >
              {formatLength(attachment)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
