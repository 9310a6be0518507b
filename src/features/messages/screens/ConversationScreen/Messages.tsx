import { isReadOnly, type Conversation } from '@porchlight/contract';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState } from '../../../../shared/components';
import { describeError, useIsOffline } from '../../../../shared/services';
import { useTimeline } from '../../../history';
import { useShownMessages } from '../../../outbox';
import type { JumpControls } from '../../hooks/useJumps';
import { toRows } from '../../services/rows';
import { EmptyConversation } from './EmptyConversation';
import { MessageList } from './MessageList';
import { MessagesSkeleton } from './MessagesSkeleton';

interface MessagesProps {
  conversation: Conversation | undefined;
  jumps: JumpControls;
}

/** The list, or the state that stands in for it. */
export function Messages({ conversation, jumps }: MessagesProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { place, isOpening } = jumps;
  const timeline = useTimeline(place);
  const { data, error, refetch } = timeline;
  const messages = useShownMessages(place.conversationId, data);
  const rows = useMemo(() => toRows(messages, data), [messages, data]);

  if (isOpening) return <MessagesSkeleton />;
  if (rows.length > 0) {
    return (
      <MessageList
        // Another stretch of history shares no row with this one, so the list starts afresh.
        key={data ? (place.aroundId ?? 'newest') : 'unsent'}
        rows={rows}
        timeline={timeline}
        jumps={jumps}
        isReadOnly={!conversation || isReadOnly(conversation)}
      />
    );
  }
  if (data && conversation) return <EmptyConversation conversation={conversation} />;
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('messages.notOnThisPhone.title')}
        body={t('messages.notOnThisPhone.body')}
      />
    );
  }
  if (error) return <ErrorState cause={describeError(error, t)} onRetry={() => void refetch()} />;
  return <MessagesSkeleton />;
}
