import { hasNewMessages, type Conversation, type Message } from '@porchlight/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useClient } from '../../../shared/services';
import { conversationsQuery } from '../services/conversationsCache';
import { detailsOf, type ConversationDetails } from '../services/details';

/** The server's copies, in no particular order. It renders again with every message, anywhere. */
export function useConversations(): UseQueryResult<Conversation[]> {
  return useQuery(conversationsQuery(useClient()));
}

/** It renders again only when what `select` picks is no longer equal. */
function useFromConversations<Part>(select: (list: Conversation[]) => Part): Part | undefined {
  return useQuery({ ...conversationsQuery(useClient()), select, structuralSharing: true }).data;
}

export function useAllConversationDetails(): ConversationDetails[] {
  return useFromConversations((list) => list.map(detailsOf)) ?? [];
}

export function useConversation(conversationId: string | null): ConversationDetails | undefined {
  return useFromConversations((list) => {
    const conversation = list.find(({ id }) => id === conversationId);
    return conversation && detailsOf(conversation);
  });
}

/** The conversation's newest message, unless the member has read it. */
export function useNewestUnread(conversationId: string): Message | undefined {
  return useFromConversations(
    (list) =>
      list.filter(hasNewMessages).find(({ id }) => id === conversationId)?.lastMessage ?? undefined,
  );
}
