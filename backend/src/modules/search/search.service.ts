import {
  SEARCH_LIMITS,
  searchWordsOf,
  type SearchPage,
  type SearchQuery,
} from '@porchlight/contract';
import { and, desc, eq, inArray, isNotNull, lt, ne, type SQL } from 'drizzle-orm';
import { inTransaction } from '../../db/database';
import { messages } from '../../db/schema/messages';
import type { Needs } from '../../services';
import { loadMessages } from '../messages/loadMessages';
import type { Viewer } from '../sessions/sessions.service';
import { findMatches } from './findMatches';

/** Each condition has an index that lists its messages in order, and so has the lack of any. */
function filtersOf({ conversationId, senderId, hasAttachment }: SearchQuery): SQL {
  const filters = and(
    conversationId
      ? and(eq(messages.conversationId, conversationId), isNotNull(messages.senderId))
      : undefined,
    senderId ? eq(messages.senderId, senderId) : undefined,
    hasAttachment ? inArray(messages.kind, ['attachment', 'voice']) : undefined,
  );
  return filters ?? ne(messages.searchText, '');
}

export class SearchService {
  constructor(private readonly needs: Needs<'conversationDirectory' | 'database' | 'messages'>) {}

  async page(viewer: Viewer, query: SearchQuery): Promise<SearchPage> {
    const { page } = SEARCH_LIMITS;
    const scope = await this.scopeOf(viewer, query);
    const wanted = { scope, words: searchWordsOf(query.q), count: page + 1 };
    const found = await inTransaction(this.needs.database, async (transaction) => {
      // The steps must see the same messages, or one sent meanwhile would shift where they meet.
      await transaction.execute('set transaction isolation level repeatable read');
      const ids = (await findMatches(transaction, wanted)).map(({ id }) => id);
      const where = inArray(messages.id, ids);
      return loadMessages(transaction, { where, orderBy: desc(messages.seq) });
    });
    return { messages: found.slice(0, page), hasMore: found.length > page };
  }

  private async scopeOf(viewer: Viewer, query: SearchQuery): Promise<SQL | undefined> {
    const { conversationDirectory, database } = this.needs;
    const { conversationId, before } = query;
    if (conversationId) conversationDirectory.seenBy(viewer.userId, conversationId);
    const lastShown = before ? await this.needs.messages.seenBy(viewer, before, database) : null;
    return and(
      conversationDirectory.whereSeenBy(viewer.userId, messages.conversationId),
      filtersOf(query),
      lastShown ? lt(messages.seq, lastShown.seq) : undefined,
    );
  }
}
