import { searchWordsOf, type Message } from '@porchlight/contract';
import { clsx } from 'clsx';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Card, Span, Text, Touchable } from '../../../../shared/components';
import { useIsCramped } from '../../../../shared/hooks/useIsCramped';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { useClient } from '../../../../shared/services';
import { formatListTime } from '../../../../shared/utils/dates';
import { useConversation, useConversationTitle } from '../../../conversations';
import { MemberAvatar, useSenderName } from '../../../members';
import { snippetOf } from '../../services/snippet';

/** A snippet is short, but it counts a run of dashes as one character however long it is. */
const MOST_LINES = 8;

interface ResultCardProps {
  message: Message;
  query: string;
  now: number;
}

/** "Maya" and "in General", "Kofi" and "to you", or "You" and "to Kofi". */
function useOrigin({ conversationId, senderId }: Message): { sender: string; place: string } {
  const { t } = useTranslation();
  const isOwn = senderId === useClient().userId;
  const isBetweenTwo = useConversation(conversationId)?.memberIds.length === 2;
  const name = useConversationTitle(conversationId);
  const sender = useSenderName(senderId);
  if (!isBetweenTwo) return { sender, place: t('search.result.inRoom', { name }) };
  return { sender, place: isOwn ? t('search.result.to', { name }) : t('search.result.toYou') };
}

// Each key typed renders the list again, while its results are still the same.
export const ResultCard = memo(function ResultCard({
  message,
  query,
  now,
}: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  const { id, conversationId, senderId, createdAt } = message;
  const { sender, place } = useOrigin(message);
  const { source, stretches } = useMemo(
    () => snippetOf(message, searchWordsOf(query)),
    [message, query],
  );
  const time = formatListTime(createdAt, now, t);
  const label = source === 'text' ? '' : t(`search.result.${source}`);
  const text = label + stretches.map((stretch) => stretch.text).join('');

  function open(): void {
    Keyboard.dismiss();
    navigation.navigate('Conversation', { conversationId, messageId: id });
  }

  return (
    <Touchable
      aria-label={t('search.result.spoken', { sender, place, time, text })}
      onPress={open}
      className="mx-5 mb-1.5 mt-1"
    >
      <Card className="flex-row gap-3">
        {senderId !== null && !isCramped && <MemberAvatar userId={senderId} size={36} />}
        <View className="flex-1 gap-0.5">
          <View className={clsx(!isCramped && 'flex-row items-baseline justify-between gap-2')}>
            <Text variant="small" tone="hint" numberOfLines={2} className="shrink">
              <Span weight="medium" tone="primary">
                {sender}
              </Span>{' '}
              {place}
            </Text>
            <Text variant="caption" tone="hint">
              {time}
            </Text>
          </View>
          <Text tone="secondary" numberOfLines={MOST_LINES}>
            {label}
            {stretches.map((stretch, index) =>
              stretch.isHit ? (
                <Span key={index} weight="bold" tone="knock">
                  {stretch.text}
                </Span>
              ) : (
                stretch.text
              ),
            )}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
});
