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
  const titleOf = useTitleOf();
  const shown = useShownConversation(conversation);
  const preview = usePreview(shown);
  return (
    <RowFace
      conversationId={shown.id}
      title={titleOf(shown)}
      preview={preview}
      when={shown.lastMessage && describeWhen(shown.lastMessage, now, t)}
      isBold={hasNewMessages(shown)}
    />
  );
});

interface RowFaceProps {
  conversationId: string;
  title: string;
  preview: string;
  when: string | null;
  isBold: boolean;
}

// Most steps of a delivery change none of these.
const RowFace = memo(function RowFace({
  conversationId,
  title,
  preview,
  when,
  isBold,
}: RowFaceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={[title, isBold && t('home.newMessages'), when, preview]
        .filter(Boolean)
        .join(', ')}
      className="flex-row items-center gap-3 px-5 py-2.5"
      onPress={() => navigation.navigate('Conversation', { conversationId })}
    >
      <ConversationAvatar conversationId={conversationId} />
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
