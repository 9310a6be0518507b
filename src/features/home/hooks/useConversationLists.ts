import type { Conversation } from '@porchlight/contract';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useConversations } from '../../conversations';
import { useOutbox, type Entry } from '../../outbox';
import { sortByActivity } from '../sortByActivity';

/** Each list has its latest activity first. */
export function useConversationLists(): { open: Conversation[]; archived: Conversation[] } {
  const { data: conversations = [] } = useConversations();
  const sort = useShallow(({ entries }: { entries: Entry[] }) =>
    sortByActivity(conversations, entries),
  );
  const sorted = useStore(useOutbox().store, sort);
  return {
    open: sorted.filter(({ archived }) => !archived),
    archived: sorted.filter(({ archived }) => archived),
  };
}
