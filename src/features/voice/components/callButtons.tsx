import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, type IconButtonProps } from '../../../shared/components';
import type { Call } from '../services/Call';
import { isListenOnly } from '../services/callState';

interface CallButtonProps extends Pick<IconButtonProps, 'size' | 'iconSize'> {
  call: Call;
}

export function MuteButton({ call, ...sizes }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const isMuted = useStore(call.store, (state) => state.isMuted);
  const hasNoMicrophone = useStore(call.store, isListenOnly);
  return (
    <IconButton
      {...sizes}
      icon={isMuted ? 'mic-off' : 'mic'}
      label={t(isMuted ? 'voice.controls.unmute' : 'voice.controls.mute')}
      variant={isMuted ? 'action' : 'field'}
      disabled={hasNoMicrophone}
      onPress={() => call.setMuted(!isMuted)}
    />
  );
}

export function LeaveButton({ call, ...sizes }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  // Ionicons has no hung-up handset, so the whole round button is turned.
  return (
    <View className="rotate-[135deg]">
      <IconButton
        {...sizes}
        icon="call"
        label={t('voice.controls.leave')}
        variant="danger"
        onPress={() => call.leave()}
      />
    </View>
  );
}
