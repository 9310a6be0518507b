import { hasNewMessages, type Conversation } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { formatListTime } from '../../../shared/utils/dates';
import { ConversationAvatar, useTitleOf } from '../../conversations';
import { useShownConversation, type ShownMessage } from '../../outbox';
import { usePreview } from '../hooks/usePreview';

interface ConversationRowProps {
  conversation: Conversation;
  now: number;
}

/** A time beside an unsent message would say that it had gone. */
function describeWhen(message: ShownMessage, now: number, t: TFunction): string {
  if (message.localState === 'pending') return t('home.waiting');
  if (message.localState === 'failed') return t('home.notSent');
  return formatListTime(message.createdAt, now, t);
}

// Home stays mounted under an open conversation, where each message would redraw every row.
export const ConversationRow = memo(function ConversationRow({
  conversation,
  now,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const titleOf = useTitleOf();
  const shown = useShownConversation(conversation);
  const preview = usePreview(shown);
  const title = titleOf(shown);
  const isBold = hasNewMessages(shown);
  const when = shown.lastMessage && describeWhen(shown.lastMessage, now, t);

  return (
    <Touchable
      aria-label={[title, isBold && t('home.newMessages'), when, preview]
        .filter(Boolean)
        .join(', ')}
      className="flex-row items-center gap-3 px-5 py-2.5"
      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
    >
      <ConversationAvatar conversation={shown} />
      <View className="flex-1">
        <Text weight={isBold ? 'bold' : 'regular'} numberOfLines={1} className="text-left">
          {title}
        </Text>
        <Text variant="small" tone="hint" numberOfLines={1} className="text-left">
          {preview}
        </Text>
      </View>
      {when ? (
        <Text variant="caption" tone="hint" maxFontSizeMultiplier={1.5}>
          {when}
        </Text>
      ) : null}
    </Touchable>
  );
});
