import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton, Screen, ScreenHeader } from '../../../../shared/components';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { useConversationTitle } from '../../../conversations';
import { useVoiceSession } from '../../hooks/useCall';
import { useScreenCall } from '../../hooks/useScreenCall';
import { CallControls } from './CallControls';
import { ConnectionPill } from './ConnectionPill';
import { MicrophoneNotice } from './MicrophoneNotice';
import { Participants } from './Participants';
import { ShareFromComputer } from './ShareFromComputer';
import { SharerTile } from './SharerTile';

export function VoiceRoomScreen({ navigation, route }: ScreenProps<'VoiceRoom'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const call = useScreenCall(conversationId);
  const title = useConversationTitle(conversationId);
  const sharerId = useVoiceSession(conversationId)?.sharerId;

  return (
    <Screen edges={['top']}>
      <ScreenHeader
        title={title}
        leading="minimize"
        trailing={
          <IconButton
            icon="chatbubble-outline"
            iconSize={20}
            label={t('voice.openChat')}
            variant="field"
            className="mr-3"
            onPress={() => navigation.popTo('Conversation', { conversationId })}
          />
        }
      />
      {call && (
        <>
          <ConnectionPill call={call} />
          <ScrollView contentContainerClassName="grow gap-3 px-5 py-2">
            <MicrophoneNotice call={call} />
            {sharerId ? <SharerTile call={call} sharerId={sharerId} /> : null}
            <Participants call={call} />
            {sharerId ? null : <ShareFromComputer />}
          </ScrollView>
          <CallControls call={call} />
        </>
      )}
    </Screen>
  );
}
