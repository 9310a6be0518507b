import {
  SEARCH_LIMITS,
  searchWordsOf,
  SECOND,
  TaskQueue,
  type SearchPage,
  type SearchQuery,
} from '@porchlight/contract';
import { and, eq, inArray, isNotNull, lt, ne, type SQL } from 'drizzle-orm';
import { inTransaction } from '../../db/database';
import { errorCodeOf } from '../../db/errors';
import { messages } from '../../db/schema/messages';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import { findMessages } from '../messages/loadMessages';
import type { Viewer } from '../sessions/sessions.service';
import { findMatches } from './findMatches';

// The steps must see the same messages, or one sent meanwhile would shift where they meet.
const TRANSACTION_SETTINGS = `
  set transaction isolation level repeatable read;
  set local statement_timeout = ${5 * SECOND}`;
const QUERY_CANCELED = '57014';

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

function refuseIfTooSlow(error: unknown): never {
  if (errorCodeOf(error) !== QUERY_CANCELED) throw error;
  throw new Refusal('unavailable', 'That search took too long. Try a longer word, or a filter.');
}

export class SearchService {
  private readonly turns = new TaskQueue();

  constructor(private readonly needs: Needs<'conversationDirectory' | 'database' | 'messages'>) {}

  /**
   * Searches take turns, so that together they hold one of the connections that chat needs. A
   * phone abandons its search when more is typed, and that one gives up its turn.
   */
  page(viewer: Viewer, query: SearchQuery, isAbandoned: () => boolean): Promise<SearchPage> {
    return this.turns.run(async () =>
      isAbandoned()
        ? { messages: [], hasMore: false }
        : this.readPage(viewer, query).catch(refuseIfTooSlow),
    );
  }

  private async readPage(viewer: Viewer, query: SearchQuery): Promise<SearchPage> {
    const { page } = SEARCH_LIMITS;
    const scope = await this.scopeOf(viewer, query);
    const wanted = { scope, words: searchWordsOf(query.q), count: page + 1 };
    const found = await inTransaction(this.needs.database, async (transaction) => {
      await transaction.execute(TRANSACTION_SETTINGS);
      const ids = (await findMatches(transaction, wanted)).map(({ id }) => id);
      return findMessages(transaction, ids);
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
