import { hasNewMessages, type Conversation } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatListTime } from '../../../shared/utils/dates';
import { useTitleOf } from '../../conversations';
import { useShownConversation, type ShownMessage } from '../../outbox';
import { usePreview } from '../hooks/usePreview';
import { RowFace } from './RowFace';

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
