import { quoteOf, type Conversation, type Message } from '@porchlight/contract';

/** A read marker never moves back. */
export function withReadMarker(conversation: Conversation, readAt: string): Conversation {
  const isLater = Date.parse(readAt) > Date.parse(conversation.lastReadAt);
  return isLater ? { ...conversation, lastReadAt: readAt } : conversation;
}

function withLastMessage(conversation: Conversation, message: Message): Conversation {
  const last = conversation.lastMessage;
  const isNewer =
    last?.id === message.id
      ? message.version >= last.version
      : message.senderId !== null && message.seq > (last?.seq ?? 0);
  if (isNewer) return { ...conversation, lastMessage: message, lastMessageAt: message.createdAt };
  if (last?.replyToId !== message.id) return conversation;
  return { ...conversation, lastMessage: { ...last, replyTo: quoteOf(message) } };
}

/** The conversation as the server would list it after this message was sent or changed. */
export function withMessage(
  conversation: Conversation,
  message: Message,
  viewerId: string,
): Conversation {
  if (message.conversationId !== conversation.id || message.kind === 'system') return conversation;
  const updated = withLastMessage(conversation, message);
  return message.senderId === viewerId ? withReadMarker(updated, message.createdAt) : updated;
}

/** An answer or a frame may be overtaken by a message, so what is known already is laid over it. */
export function mergeConversation(
  known: Conversation | undefined,
  received: Conversation,
): Conversation {
  if (!known) return received;
  const read = withReadMarker(received, known.lastReadAt);
  return known.lastMessage ? withLastMessage(read, known.lastMessage) : read;
}
