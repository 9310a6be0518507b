import type { MediaItem } from '@porchlight/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Text } from '../../../../shared/components';
import { AttachmentPicture } from '../../components/AttachmentPicture';
import { aspectRatioOf, isPicture } from '../../services/attachments';
import { formatLength, formatSize } from '../../services/describeAttachment';

export function Page({ item, children }: { item: MediaItem; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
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

  const isVoice = item.type === 'voice';
  return (
    <View className="items-center gap-2 px-10" style={{ width: screen.width }}>
      <View className="mb-2 size-24 items-center justify-center rounded-sheet bg-field">
        <Icon name={isVoice ? 'mic' : 'document-text'} size={44} tone="action" />
      </View>
      <Text variant="heading" numberOfLines={3} className="max-w-full text-center">
        {isVoice ? t('conversations.summary.voice', { count: 1 }) : item.fileName}
      </Text>
      <Text tone="hint">{isVoice ? formatLength(item) : formatSize(item.bytes, t)}</Text>
    </View>
  );
}
