import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, PINNED_TEXT_GROWTH, Text, Touchable } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useClient } from '../../../shared/services';
import { useConversationTitle } from '../../conversations';
import { useNameOf } from '../../members';
import { useCall } from '../hooks/useCall';
import type { Call } from '../services/Call';
import { describeStatus } from '../services/describeCall';
import { LeaveButton, MuteButton } from './callButtons';

/** The call, above the tab bar. */
export function MiniBar(): ReactElement | null {
  const call = useCall();
  return call && <CallSummary call={call} />;
}

function CallSummary({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useClient();
  const { conversationId } = call;
  const navigation = useAppNavigation();
  const title = useConversationTitle(conversationId);
  const nameOf = useNameOf();
  const state = useStore(call.store);
  const speakerId = state.speakingIds.find((id) => id !== userId);
  const status = describeStatus(state, t);

  return (
    <View className="flex-row items-center gap-2.5 rounded-full border border-card-outline bg-bar p-2">
      <Touchable
        aria-label={`${t('voice.backTo', { title })}, ${status}`}
        onPress={() => navigation.navigate('VoiceRoom', { conversationId })}
        className="flex-1 flex-row items-center gap-2.5 pl-3"
      >
        <Icon name="volume-high" size={20} tone={state.status === 'connected' ? 'live' : 'hint'} />
        <View className="flex-1">
          <Text
            variant="small"
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
          >
            {title}
          </Text>
          <Text
            variant="caption"
            tone="hint"
            numberOfLines={1}
            maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
          >
            {speakerId ? t('voice.status.named', { name: nameOf(speakerId) }) : status}
          </Text>
        </View>
      </Touchable>
      <MuteButton call={call} iconSize={20} />
      <LeaveButton call={call} iconSize={20} />
    </View>
  );
}
