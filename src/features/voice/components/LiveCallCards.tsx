import type { VoiceSession } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card, SectionLabel, Text } from '../../../shared/components';
import { useIsOffline } from '../../../shared/services';
import { useConversationTitle } from '../../conversations';
import { useVoice } from '../services/Voice';
import { CallerStack } from './CallerStack';
import { JoinVoiceButton } from './JoinVoiceButton';

/** The top of Home: a card for each call that is going on. */
export function LiveCallCards(): ReactElement[] | null {
  const sessions = useStore(useVoice().live.store, (state) => state.sessions);
  if (useIsOffline()) return null;
  return sessions.map((session) => <LiveCallCard key={session.conversationId} {...session} />);
}

function LiveCallCard({ conversationId, participantIds }: VoiceSession): ReactElement {
  const { t } = useTranslation();
  const title = useConversationTitle(conversationId);
  return (
    <Card padded={false} className="mx-5 my-1 flex-row items-center gap-2.5 p-3.5">
      <CallerStack userIds={participantIds} size={40} />
      <View className="flex-1 gap-0.5">
        <SectionLabel tone="live">{t('voice.inVoice')}</SectionLabel>
        <Text weight="display" numberOfLines={2}>
          {title}
        </Text>
      </View>
      <JoinVoiceButton conversationId={conversationId} compact />
    </Card>
  );
}
