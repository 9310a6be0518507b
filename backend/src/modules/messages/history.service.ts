import type { Changes, Message, MessagePage, PageQuery } from '@porchlight/contract';
import { and, asc, desc, eq, gt, gte, isNotNull, lt, lte, type SQL } from 'drizzle-orm';
import { messages } from '../../db/schema/messages';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import { formatCursor, parseCursor } from '../../writer/cursor';
import type { Viewer } from '../sessions/sessions.service';
import { loadMessages } from './loadMessages';

const CHANGES_PER_PAGE = 500;

interface Run {
  messages: Message[];
  hasMore: boolean;
}

/** Messages whose sender has deleted their account are left out of history. */
function inHistory(conversationId: string, range: SQL | undefined): SQL | undefined {
  return and(eq(messages.conversationId, conversationId), isNotNull(messages.senderId), range);
}

/** Reading messages: by place for a page of history, and by version for catching up. */
export class HistoryService {
  constructor(private readonly needs: Needs<'conversationDirectory' | 'database' | 'writer'>) {}

  async page({ userId }: Viewer, conversationId: string, query: PageQuery): Promise<MessagePage> {
    const { id } = this.needs.conversationDirectory.seenBy(userId, conversationId);
    const { limit, before, after, around } = query;
    if (before) return this.pageBefore(id, await this.placeOf(id, before), limit);
    if (after) return this.pageAfter(id, await this.placeOf(id, after), limit);
    if (around) return this.pageAround(id, await this.placeOf(id, around), limit);

    const newest = await this.load(inHistory(id, undefined), desc(messages.seq), limit);
    return { messages: newest.messages.reverse(), hasOlder: newest.hasMore, hasNewer: false };
  }

  async changes({ userId }: Viewer, since: string): Promise<Changes> {
    const { conversationDirectory, writer } = this.needs;
    const start = parseCursor(since);
    // Both in one tick: a DM that appears to this member later has its messages after `end`.
    const end = writer.cursor;
    const isSeen = conversationDirectory.whereSeenBy(userId, messages.conversationId);
    if (start.epoch !== end.epoch || start.number > end.number) {
      throw new Refusal('cursor_gone', 'The server was restored from a backup. Fetch afresh.');
    }

    const where = and(gt(messages.version, start.number), isSeen);
    const changed = await this.load(where, asc(messages.version), CHANGES_PER_PAGE);
    const lastVersion = changed.messages.at(-1)?.version ?? 0;
    const hasMore = changed.hasMore && lastVersion < end.number;
    const cursor = formatCursor(hasMore ? { ...end, number: lastVersion } : end);
    return { messages: changed.messages, cursor, hasMore };
  }

  private async pageBefore(id: string, seq: number, limit: number): Promise<MessagePage> {
    const older = await this.load(inHistory(id, lt(messages.seq, seq)), desc(messages.seq), limit);
    const hasNewer = await this.exists(inHistory(id, gte(messages.seq, seq)));
    return { messages: older.messages.reverse(), hasOlder: older.hasMore, hasNewer };
  }

  private async pageAfter(id: string, seq: number, limit: number): Promise<MessagePage> {
    const newer = await this.load(inHistory(id, gt(messages.seq, seq)), asc(messages.seq), limit);
    const hasOlder = await this.exists(inHistory(id, lte(messages.seq, seq)));
    return { messages: newer.messages, hasOlder, hasNewer: newer.hasMore };
  }

  /** Half on each side. Near either end of the history, the other side fills the page. */
  private async pageAround(id: string, seq: number, limit: number): Promise<MessagePage> {
    const older = await this.load(inHistory(id, lt(messages.seq, seq)), desc(messages.seq), limit);
    const rest = limit - Math.min(older.messages.length, Math.floor(limit / 2));
    const newer = await this.load(inHistory(id, gte(messages.seq, seq)), asc(messages.seq), rest);
    const both = [...older.messages.reverse(), ...newer.messages];
    const hasOlder = older.hasMore || both.length > limit;
    return { messages: both.slice(-limit), hasOlder, hasNewer: newer.hasMore };
  }

  private async load(where: SQL | undefined, orderBy: SQL, limit: number): Promise<Run> {
    const found = await loadMessages(this.needs.database, { where, orderBy, limit: limit + 1 });
    return { messages: found.slice(0, limit), hasMore: found.length > limit };
  }

  private async exists(where: SQL | undefined): Promise<boolean> {
    return (await this.firstPlace(where)) !== undefined;
  }

  private async placeOf(conversationId: string, messageId: string): Promise<number> {
    const isHere = eq(messages.conversationId, conversationId);
    const seq = await this.firstPlace(and(eq(messages.id, messageId), isHere));
    if (seq !== undefined) return seq;
    throw new Refusal('not_found', 'That message is not in this conversation.');
  }

  private async firstPlace(where: SQL | undefined): Promise<number | undefined> {
    const [row] = await this.needs.database
      .select({ seq: messages.seq })
      .from(messages)
      .where(where)
      .orderBy(asc(messages.seq))
      .limit(1);
    return row?.seq;
  }
}
