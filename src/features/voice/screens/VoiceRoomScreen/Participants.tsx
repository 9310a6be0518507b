import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../../../shared/components';
import { useIsCramped } from '../../../../shared/hooks/useIsCramped';
import { useClient } from '../../../../shared/services';
import { useVoiceSession } from '../../hooks/useCall';
import type { Call } from '../../services/Call';
import { Participant } from './Participant';

const MOST_IN_ROWS_OF_THREE = 9;

function columnsFor(people: number, isCramped: boolean): 2 | 3 | 4 {
  if (isCramped) return 2;
  return people > MOST_IN_ROWS_OF_THREE ? 4 : 3;
}

export function Participants({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useClient();
  const session = useVoiceSession(call.conversationId);
  const isConnected = useStore(call.store, (state) => state.status === 'connected');
  const isMuted = useStore(call.store, (state) => state.isMuted);
  // The phone knows its own place and its own muting before the server does.
  const userIds = [...new Set([...(session?.participantIds ?? []), userId])];
  const mutedIds = session?.mutedIds ?? [];
  const columns = columnsFor(userIds.length, useIsCramped());

  return (
    <View className="grow gap-2">
      <View className="flex-row flex-wrap justify-center">
        {userIds.map((id) => (
          <Participant
            key={id}
            call={call}
            userId={id}
            isMuted={id === userId ? isMuted : mutedIds.includes(id)}
            columns={columns}
          />
        ))}
      </View>
      {isConnected && userIds.length === 1 && (
        <Text tone="hint" className="px-4 text-center">
          {t('voice.alone')}
        </Text>
      )}
    </View>
  );
}
