import {
  searchTextOf,
  searchWordsOf,
  type Message,
  type SearchPage,
  type SearchQuery,
} from '@porchlight/contract';

export type Filters = Pick<SearchQuery, 'conversationId' | 'senderId' | 'hasAttachment'>;
export type Request = Filters & Pick<SearchQuery, 'q'>;

/** The pages loaded so far, and what they answer. */
export interface Results extends SearchPage {
  request: Request;
  /** Where the next page starts. It stays, even if that message stops matching. */
  edge: Pick<Message, 'id' | 'seq'> | null;
}

function matches(
  message: Message,
  { q, conversationId, senderId, hasAttachment }: Request,
): boolean {
  if (message.kind === 'system') return false;
  if (conversationId && message.conversationId !== conversationId) return false;
  if (senderId && message.senderId !== senderId) return false;
  if (hasAttachment && message.attachments.length === 0) return false;
  const text = searchTextOf(message);
  return searchWordsOf(q).every((word) => text.includes(word));
}

export function withPage(earlier: Message[], request: Request, page: SearchPage): Results {
  const last = page.messages.at(-1);
  const edge = last ? { id: last.id, seq: last.seq } : null;
  return { request, messages: [...earlier, ...page.messages], hasMore: page.hasMore, edge };
}

/** Takes in new, edited and deleted messages. One beyond the edge is left for its page to bring. */
export function withChanges(results: Results, changed: Message[]): Results {
  const { request, hasMore, edge } = results;
  const byId = new Map(results.messages.map((message) => [message.id, message]));
  const oldestSeq = hasMore && edge ? edge.seq : 0;
  let isChanged = false;
  for (const message of changed) {
    const known = byId.get(message.id);
    if (message.seq < oldestSeq || (known && known.version >= message.version)) continue;
    if (matches(message, request)) byId.set(message.id, message);
    else byId.delete(message.id);
    isChanged ||= byId.get(message.id) !== known;
  }
  if (!isChanged) return results;
  return {
    ...results,
    messages: [...byId.values()].sort((first, second) => second.seq - first.seq),
  };
}
