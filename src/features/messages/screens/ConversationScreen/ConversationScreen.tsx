import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, OfflinePill, Screen, ScreenHeader } from '../../../../shared/components';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { useIsOffline } from '../../../../shared/services';
import { Composer } from '../../../composer';
import { useConversation, useConversationTitle } from '../../../conversations';
import { useSilenceOnLeaving } from '../../../media';
import { VoiceBar } from '../../../voice';
import { useJumps } from '../../hooks/useJumps';
import { Messages } from './Messages';
import { ReadMarker } from './ReadMarker';

export function ConversationScreen({
  navigation,
  route,
}: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId);
  const title = useConversationTitle(conversationId);
  const isOffline = useIsOffline();
  const jumps = useJumps(route.params);
  useSilenceOnLeaving();

  return (
    <Screen edges={['top']}>
      <ScreenHeader
        title={title}
        trailing={
          <IconButton
            icon="search-outline"
            label={t('search.inConversation')}
            onPress={() => navigation.navigate('ConversationSearch', { conversationId })}
          />
        }
      />
      {isOffline && <OfflinePill message={t('messages.offline')} className="mx-4 mb-2" />}
      {conversation && <VoiceBar conversation={conversation} />}
      <View className="flex-1">
        <Messages conversation={conversation} jumps={jumps} />
      </View>
      {conversation && <Composer conversation={conversation} onSent={jumps.toNewest} />}
      <ReadMarker conversationId={conversationId} />
    </Screen>
  );
}
