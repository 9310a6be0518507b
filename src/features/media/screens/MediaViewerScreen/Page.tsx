import type { MediaItem } from '@porchlight/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, PINNED_TEXT_GROWTH, Text } from '../../../../shared/components';
import { useIsCramped } from '../../../../shared/hooks/useIsCramped';
import { AttachmentPicture } from '../../components/AttachmentPicture';
import { aspectRatioOf, isPicture } from '../../services/attachments';
import { formatSize } from '../../services/describeAttachment';

export function Page({ item, children }: { item: MediaItem; children: ReactNode }): ReactElement {
  const screen = useWindowDimensions();

  if (isPicture(item)) {
    const aspectRatio = aspectRatioOf(item);
    return (
      <View style={{ aspectRatio, width: Math.min(screen.width, screen.height * aspectRatio) }}>
        <AttachmentPicture attachment={item} version="thumbnail" />
        {item.type === 'photo' && <AttachmentPicture attachment={item} version="full" />}
        {children}
      </View>
    );
  }

  return (
    <View className="items-center gap-2 px-10" style={{ width: screen.width }}>
      <Description item={item} />
    </View>
  );
}

/** Stands for a file or a voice message, which has no picture. */
function Description({ item }: { item: MediaItem }): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const isVoice = item.type === 'voice';
  return (
    <>
      {!isCramped && (
        <View className="mb-2 size-24 items-center justify-center rounded-sheet bg-field">
          <Icon name={isVoice ? 'mic' : 'document-text'} size={44} tone="action" />
        </View>
      )}
      <Text
        variant="heading"
        numberOfLines={4}
        maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
        className="max-w-full text-center"
      >
        {isVoice ? t('conversations.summary.voice', { count: 1 }) : item.fileName}
      </Text>
      {!isVoice && (
        <Text tone="hint" maxFontSizeMultiplier={PINNED_TEXT_GROWTH}>
          {formatSize(item.bytes, t)}
        </Text>
      )}
    </>
  );
}
