import type { MediaItem } from '@porchlight/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, PINNED_TEXT_GROWTH, Text } from '../../../../shared/components';
import { useNow } from '../../../../shared/hooks/useNow';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { formatDaySeparator } from '../../../../shared/utils/dates';
import { useConversationTitle } from '../../../conversations';
import { useSenderName } from '../../../members';
import { useExport } from '../../hooks/useExport';

export function ViewerHeader({ item }: { item: MediaItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const saving = useMutation({ mutationFn: useExport().save });
  const sender = useSenderName(item.senderId);
  const place = useConversationTitle(item.conversationId);
  const day = formatDaySeparator(item.createdAt, useNow(), t);

  return (
    <View
      className="absolute inset-x-0 top-0 z-10 bg-black/70"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="flex-row items-center gap-3 px-4 py-2">
        <IconButton
          variant="field"
          icon="close"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <View accessible className="flex-1">
          <Text weight="medium" numberOfLines={1} maxFontSizeMultiplier={PINNED_TEXT_GROWTH}>
            {sender}
          </Text>
          <Text
            variant="caption"
            tone="hint"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
          >
            {place} · {day}
          </Text>
        </View>
        <IconButton
          variant="field"
          icon="download-outline"
          label={t('common.save')}
          disabled={saving.isPending}
          onPress={() => saving.mutate([item])}
        />
      </View>
    </View>
  );
}
