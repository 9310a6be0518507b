import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { InlineNotice } from '../../../../shared/components';
import { useDevice } from '../../../../shared/device/Device';
import type { Call } from '../../services/Call';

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
