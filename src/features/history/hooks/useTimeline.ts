import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useHistory, type Place } from '../services/History';
import type { Timeline } from '../services/timeline';

/** The server's copy of the messages at a place. `useShownMessages` lays the outbox over it. */
export function useTimeline({ conversationId, aroundId }: Place): UseQueryResult<Timeline> {
  const history = useHistory();
  const timeline = useQuery(history.query({ conversationId, aroundId }));
  useEffect(() => () => history.release(conversationId), [history, conversationId]);
  return timeline;
}
