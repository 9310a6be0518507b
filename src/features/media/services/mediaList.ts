import type { AttachmentType, MediaItem, MediaPage, Message } from '@porchlight/contract';

export interface MediaFilter {
  type?: AttachmentType;
  conversationId?: string;
}

export function matches(item: MediaItem, { type, conversationId }: MediaFilter): boolean {
  const isThere = conversationId === undefined || item.conversationId === conversationId;
  return isThere && (type === undefined || item.type === type);
}

export function itemsOf(message: Message): MediaItem[] {
  const { id: messageId, attachments, conversationId, senderId, createdAt } = message;
  if (senderId === null) return [];
  return attachments.map((each) => ({ ...each, messageId, conversationId, senderId, createdAt }));
}

function withoutKnown(items: MediaItem[], known: MediaItem[]): MediaItem[] {
  return items.filter((item) => !known.some(({ id }) => id === item.id));
}

export function withoutDeleted(items: MediaItem[], messages: Message[]): MediaItem[] {
  const deletedIds = new Set(messages.filter(({ deleted }) => deleted).map(({ id }) => id));
  const kept = items.filter(({ messageId }) => !deletedIds.has(messageId));
  return kept.length === items.length ? items : kept;
}

export function withNextPage(list: MediaPage, { items, nextCursor }: MediaPage): MediaPage {
  return { items: [...list.items, ...withoutKnown(items, list.items)], nextCursor };
}

function reaches({ items, nextCursor }: MediaPage, item: MediaItem): boolean {
  const oldest = items.at(-1);
  return nextCursor === null || !oldest || item.createdAt > oldest.createdAt;
}

function newestFirst(first: MediaItem, second: MediaItem): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** Follows arrivals and deletes. What lies past the list's end is left for its own page. */
export function withMessages(list: MediaPage, filter: MediaFilter, messages: Message[]): MediaPage {
  let { items } = list;
  for (const message of messages) {
    const wanted = itemsOf(message).filter((item) => matches(item, filter) && reaches(list, item));
    const arrived = withoutKnown(wanted, items);
    if (arrived.length > 0) items = [...arrived, ...items].sort(newestFirst);
  }
  items = withoutDeleted(items, messages);
  return items === list.items ? list : { ...list, items };
}
