import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { PINNED_TEXT_GROWTH, Text } from '../../../../shared/components';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { colors } from '../../../../shared/theme/tokens';
import type { Call } from '../../services/Call';

export function ConnectionPill({ call }: { call: Call }): ReactElement | null {
  const { t } = useTranslation();
  const status = useStore(call.store, (state) => state.status);
  const isWaiting = status === 'connecting' || status === 'reconnecting';
  const message = isWaiting ? t(`voice.status.${status}`) : undefined;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className="mx-5 min-h-9 flex-row items-center justify-center gap-2 rounded-bubble bg-quiet px-3 py-2">
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text role="status" variant="small" maxFontSizeMultiplier={PINNED_TEXT_GROWTH}>
        {message}
      </Text>
    </View>
  );
}
