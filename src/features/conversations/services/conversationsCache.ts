import type { Conversation, ConversationList, Message } from '@porchlight/contract';
import { savedKey, type Client, type Query } from '../../../shared/services';
import { upsert } from '../../../shared/utils/upsert';
import { mergeConversation, withMessage, withReadMarker } from './conversationUpdates';

const CONVERSATIONS_KEY = savedKey('conversations');

export function conversationsQuery({ api }: Client): Query<Conversation[]> {
  return {
    queryKey: CONVERSATIONS_KEY,
    queryFn: async () => (await api.get<ConversationList>('/conversations')).conversations,
  };
}

function findConversation({ cache }: Client, id: string): Conversation | undefined {
  const list = cache.queries.getQueryData<Conversation[]>(CONVERSATIONS_KEY);
  return list?.find((conversation) => conversation.id === id);
}

function updateList({ cache }: Client, update: (list: Conversation[]) => Conversation[]): void {
  cache.queries.setQueryData<Conversation[]>(CONVERSATIONS_KEY, (list) => list && update(list));
}

export function receiveConversation(client: Client, received: Conversation): void {
  const merged = mergeConversation(findConversation(client, received.id), received);
  updateList(client, (list) => upsert(list, merged));
}

export function noteMessages(client: Client, messages: Message[]): void {
  const update = (conversation: Conversation): Conversation =>
    messages.reduce((soFar, message) => withMessage(soFar, message, client.userId), conversation);
  updateList(client, (list) => list.map(update));
}

export function noteRead(client: Client, conversationId: string, readAt: string): void {
  const conversation = findConversation(client, conversationId);
  if (!conversation) return;
  updateList(client, (list) => upsert(list, withReadMarker(conversation, readAt)));
}
