import type { Conversation } from '@porchlight/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useClient } from '../../../shared/services';
import type { Timeline } from '../../history';
import type { Entry } from '../services/entries';
import { useOutbox } from '../services/Outbox';
import { showConversation, showTimeline, type ShownMessage } from '../services/overlay';

/** Unsent messages show even in a conversation whose history has not been loaded. */
const NOT_LOADED: Timeline = { messages: [], hasOlder: true, hasNewer: false };

export function useOutboxEntries(conversationId: string): Entry[] {
  const select = useShallow(({ entries }: { entries: Entry[] }) =>
    entries.filter((entry) => entry.conversationId === conversationId),
  );
  return useStore(useOutbox().store, select);
}

export function useShownMessages(conversationId: string, timeline = NOT_LOADED): ShownMessage[] {
  const { userId } = useClient();
  const entries = useOutboxEntries(conversationId);
  return useMemo(() => showTimeline(timeline, entries, userId), [timeline, entries, userId]);
}

export function useShownConversation(conversation: Conversation): Conversation {
  return showConversation(conversation, useOutboxEntries(conversation.id), useClient().userId);
}
