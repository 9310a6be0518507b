import type { MediaItem } from '@porchlight/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, PINNED_TEXT_GROWTH } from '../../../../shared/components';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { useExport } from '../../hooks/useExport';

/** In points of normal-sized text. */
const WIDTH_FOR_LARGE_BUTTONS = 375;

/** Always in one row, since a second would cover more of the picture. */
export function ViewerActions({ item }: { item: MediaItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const sharing = useMutation({ mutationFn: useExport().share });
  const size = width / fontScale < WIDTH_FOR_LARGE_BUTTONS ? 'medium' : 'large';
  const { conversationId, messageId } = item;

  return (
    <View className="flex-row gap-2">
      <Button
        variant="quiet"
        size={size}
        label={t('gallery.viewer.openInConversation')}
        maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
        // With no conversation beneath the viewer, this takes the viewer's place.
        onPress={() => navigation.popTo('Conversation', { conversationId, messageId })}
        className="flex-1"
      />
      <Button
        size={size}
        icon="share-outline"
        label={t('common.share')}
        maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
        loading={sharing.isPending}
        onPress={() => sharing.mutate(item)}
      />
    </View>
  );
}
