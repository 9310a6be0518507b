import { isReadOnly } from '@porchlight/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState } from '../../../../shared/components';
import { describeError, useIsOffline } from '../../../../shared/services';
import type { ConversationDetails } from '../../../conversations';
import { useTimeline } from '../../../history';
import { useShownMessages } from '../../../outbox';
import type { JumpControls } from '../../hooks/useJumps';
import { createRowKeeper } from '../../services/rowKeeper';
import { toRows } from '../../services/rows';
import { EmptyConversation } from './EmptyConversation';
import { MessageList } from './MessageList';
import { MessagesSkeleton } from './MessagesSkeleton';

interface MessagesProps {
  conversation: ConversationDetails | undefined;
  jumps: JumpControls;
}

/** The list, or the state that stands in for it. */
export function Messages({ conversation, jumps }: MessagesProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { place, isOpening } = jumps;
  const { data, error, refetch } = useTimeline(place);
  const messages = useShownMessages(place.conversationId, data);
  const [keepRows] = useState(createRowKeeper);
  const rows = useMemo(() => keepRows(toRows(messages, data)), [keepRows, messages, data]);

  if (isOpening) return <MessagesSkeleton />;
  if (rows.length > 0) {
    return (
      <MessageList
        // Another stretch of history shares no row with this one, so the list starts afresh.
        key={data ? (place.aroundId ?? 'newest') : 'unsent'}
        rows={rows}
        hasOlder={data?.hasOlder ?? true}
        hasNewer={data?.hasNewer ?? false}
        retryFirstPage={!data && error ? refetch : undefined}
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
