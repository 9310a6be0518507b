import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton, PINNED_TEXT_GROWTH, Text } from '../../../../shared/components';
import { LeaveButton, MuteButton } from '../../components/callButtons';
import type { Call } from '../../services/Call';

const LEAST_BOTTOM_PADDING = 12;

export function CallControls({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMuted = useStore(call.store, (state) => state.isMuted);
  const isSpeakerOn = useStore(call.store, (state) => state.isSpeakerOn);
  return (
    <View
      className="flex-row justify-center rounded-t-sheet bg-bar px-2.5 pt-5"
      style={{ paddingBottom: Math.max(insets.bottom, LEAST_BOTTOM_PADDING) }}
    >
      <Captioned caption={t(isMuted ? 'voice.controls.unmute' : 'voice.controls.mute')}>
        <MuteButton call={call} size="huge" />
      </Captioned>
      <Captioned caption={t('voice.controls.speaker')}>
        <IconButton
          role="switch"
          aria-checked={isSpeakerOn}
          icon={isSpeakerOn ? 'volume-high' : 'volume-high-outline'}
          label={t('voice.controls.speaker')}
          variant={isSpeakerOn ? 'action' : 'field'}
          size="huge"
          onPress={() => call.setSpeaker(!isSpeakerOn)}
        />
      </Captioned>
      <Captioned caption={t('voice.controls.leave')}>
        <LeaveButton call={call} size="huge" />
      </Captioned>
    </View>
  );
}

function Captioned({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  return (
    <View className="w-[100px] items-center gap-2">
      {children}
      <Text aria-hidden variant="small" tone="secondary" maxFontSizeMultiplier={PINNED_TEXT_GROWTH}>
        {caption}
      </Text>
    </View>
  );
}
