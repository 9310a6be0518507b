import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { InlineNotice, Text } from '../../../../shared/components';
import { useDevice } from '../../../../shared/device/Device';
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
      <Text role="status" variant="small">
        {message}
      </Text>
    </View>
  );
}

export function MicrophoneNotice({ call }: { call: Call }): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const microphone = useStore(call.store, (state) => state.microphone);
  if (microphone === 'asking' || microphone === 'open') return null;

  const remedies = {
    denied: { label: t('voice.microphone.enable'), onPress: () => void permissions.openSettings() },
    unavailable: { label: t('common.tryAgain'), onPress: () => void call.takeMicrophone() },
  };
  return (
    <InlineNotice
      icon="mic-off-outline"
      message={t(`voice.microphone.${microphone}`)}
      action={remedies[microphone]}
    />
  );
}
