import { isReadOnly } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, PINNED_TEXT_GROWTH, Text } from '../../../shared/components';
import { useClient, useIsOffline } from '../../../shared/services';
import type { ConversationDetails } from '../../conversations';
import { useNameOf } from '../../members';
import { useVoiceSession } from '../hooks/useCall';
import { describeWhoIsIn } from '../services/describeCall';
import { CallerStack } from './CallerStack';
import { JoinVoiceButton } from './JoinVoiceButton';

/** Under a conversation's header: who is in its call, and the way in. */
export function VoiceBar({
  conversation,
}: {
  conversation: ConversationDetails;
}): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useClient();
  const nameOf = useNameOf();
  const isOffline = useIsOffline();
  const userIds = useVoiceSession(conversation.id)?.participantIds ?? [];
  if (isReadOnly(conversation)) return null;

  const isLive = userIds.length > 0 && !isOffline;
  const friendNames = userIds.filter((id) => id !== userId).map(nameOf);
  return (
    <Card padded={false} className="mx-4 mb-1 min-h-14 flex-row items-center gap-2.5 pl-3 pr-2.5">
      {isLive ? (
        <CallerStack userIds={userIds} size={30} />
      ) : (
        <Icon name="volume-medium-outline" size={20} tone="hint" />
      )}
      <Text
        variant="small"
        tone={isLive ? 'secondary' : 'hint'}
        numberOfLines={2}
        maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
        className="min-w-0 flex-1"
      >
        {isOffline ? t('voice.title') : describeWhoIsIn(friendNames, userIds.includes(userId), t)}
      </Text>
      <JoinVoiceButton conversationId={conversation.id} compact />
    </Card>
  );
}
