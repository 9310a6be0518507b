import type { Conversation, Message } from '@porchlight/contract';
import { withQuoteOf } from '../../../shared/utils/withQuoteOf';

/** A read marker never moves back. */
export function withReadMarker(conversation: Conversation, readAt: string): Conversation {
  const isLater = Date.parse(readAt) > Date.parse(conversation.lastReadAt);
  return isLater ? { ...conversation, lastReadAt: readAt } : conversation;
}

/** Of two copies with one version the known one stays, as its quote may have been mended since. */
function supersedes(message: Message, last: Message | null): boolean {
  if (last?.id === message.id) return message.version > last.version;
  return message.senderId !== null && message.seq > (last?.seq ?? 0);
}

function withLastMessage(conversation: Conversation, message: Message): Conversation {
  const last = conversation.lastMessage;
  if (supersedes(message, last)) {
    return { ...conversation, lastMessage: message, lastMessageAt: message.createdAt };
  }
  const lastMessage = last && withQuoteOf(last, message);
  return lastMessage === last ? conversation : { ...conversation, lastMessage };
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
  const { lastMessage, lastMessageAt } = known;
  if (!lastMessage || (read.lastMessage && supersedes(read.lastMessage, lastMessage))) return read;
  return { ...read, lastMessage, lastMessageAt };
}
