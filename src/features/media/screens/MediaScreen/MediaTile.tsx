import type { MediaItem } from '@porchlight/contract';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../../../shared/components';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { useSenderName } from '../../../members';
import { Thumbnail, TILE_TEXT_SCALE } from '../../components/Thumbnail';
import { Waveform } from '../../components/Waveform';
import { isPicture } from '../../services/attachments';
import { describeAttachment, formatLength } from '../../services/describeAttachment';
import type { MediaFilter } from '../../services/mediaList';
import { barsOf } from '../../services/waveform';

const BARS = 13;

interface MediaTileProps {
  item: MediaItem;
  filter: MediaFilter;
}

export function MediaTile({ item, filter }: MediaTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sender = useSenderName(item.senderId);
  const caption = {
    variant: 'caption',
    tone: 'secondary',
    maxFontSizeMultiplier: TILE_TEXT_SCALE,
  } as const;

  return (
    <Touchable
      aria-label={`${describeAttachment(item, t)}, ${sender}`}
      onPress={() => navigation.navigate('MediaViewer', { attachmentId: item.id, among: filter })}
      className={clsx(
        'flex-1 overflow-hidden rounded-field bg-card',
        !isPicture(item) && 'border border-card-outline',
      )}
    >
      {item.type === 'voice' ? (
        <View className="flex-1 items-center justify-center gap-1.5 px-1.5">
          <View className="w-16">
            <Waveform bars={barsOf(item.waveform, BARS)} />
          </View>
          <View className="max-w-full flex-row">
            <Text {...caption} numberOfLines={1} className="shrink">
              {sender}
            </Text>
            <Text {...caption}> · {formatLength(item)}</Text>
          </View>
        </View>
      ) : (
        <Thumbnail attachment={item} version="thumbnail" />
      )}
    </Touchable>
  );
}
