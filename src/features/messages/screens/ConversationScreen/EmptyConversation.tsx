import { isReadOnly } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../shared/components';
import { useServer } from '../../../../shared/services';
import { useTitleOf, type ConversationDetails } from '../../../conversations';

export function EmptyConversation({
  conversation,
}: {
  conversation: ConversationDetails;
}): ReactElement {
  const { t } = useTranslation();
  const server = useServer();
  const titleOf = useTitleOf();
  if (isReadOnly(conversation)) {
    return <EmptyState icon="chatbubble-outline" title={t('messages.empty.readOnly')} />;
  }

  const body =
    conversation.kind === 'room'
      ? t('messages.empty.room', { server: server.name })
      : t('messages.empty.dm', { names: titleOf(conversation) });
  return <EmptyState icon="chatbubble-outline" title={t('messages.empty.title')} body={body} />;
}
