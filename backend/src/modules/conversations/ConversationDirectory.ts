import type { Conversation } from '@porchlight/contract';
import { asc, eq, inArray, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { onlyRow, type Queries } from '../../db/database';
import { conversations, dmMembers } from '../../db/schema/conversations';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';

/** A conversation apart from its messages and from any one member's view of it. */
export interface ConversationRecord extends Pick<
  Conversation,
  'id' | 'kind' | 'name' | 'archived' | 'memberIds'
> {
  createdAt: string;
  foundersKey: string | null;
  /** Members of an empty DM who have yet to learn of it. */
  hiddenFromIds: string[];
}

/** The one rule for who sees a conversation, and so its messages, files and calls. */
export function canSee(userId: string, conversation: ConversationRecord): boolean {
  const { kind, memberIds, hiddenFromIds } = conversation;
  return kind === 'room' || (memberIds.includes(userId) && !hiddenFromIds.includes(userId));
}

async function loadRecords(queries: Queries, where?: SQL): Promise<ConversationRecord[]> {
  const { id, kind, name, archived, createdAt, foundersKey } = conversations;
  const rows = await queries
    .select({
      conversation: { id, kind, name, archived, createdAt, foundersKey },
      member: dmMembers,
    })
    .from(conversations)
    .leftJoin(dmMembers, eq(dmMembers.conversationId, id))
    .where(where)
    .orderBy(asc(createdAt), asc(dmMembers.userId));

  const records = new Map<string, ConversationRecord>();
  for (const { conversation, member } of rows) {
    const fresh = { ...conversation, memberIds: [], hiddenFromIds: [] };
    const record: ConversationRecord = records.get(conversation.id) ?? fresh;
    if (member) record.memberIds.push(member.userId);
    if (member?.hidden) record.hiddenFromIds.push(member.userId);
    records.set(record.id, record);
  }
  return [...records.values()];
}

/**
 * Every conversation, in memory, so that checking a send and choosing a frame's audience cost no
 * query. Whoever changes a conversation or its members does so in a write, and calls `reload`.
 */
export class ConversationDirectory {
  private readonly records = new Map<string, ConversationRecord>();

  constructor(private readonly needs: Needs<'database'>) {}

  async load(): Promise<void> {
    const records = await loadRecords(this.needs.database);
    for (const record of records) this.records.set(record.id, record);
  }

  /** Reads the conversation as this write has left it, and keeps that once the write commits. */
  async reload(write: Write, conversationId: string): Promise<ConversationRecord> {
    const where = eq(conversations.id, conversationId);
    const record = onlyRow(await loadRecords(write.transaction, where));
    write.afterCommit(() => this.records.set(conversationId, record));
    return record;
  }

  /** This conversation, if this member may see it. A hidden one answers as an absent one does. */
  seenBy(userId: string, conversationId: string): ConversationRecord {
    const record = this.records.get(conversationId);
    if (record && canSee(userId, record)) return record;
    throw new Refusal('not_found', 'There is no such conversation.');
  }

  allSeenBy(userId: string): ConversationRecord[] {
    return [...this.records.values()].filter((record) => canSee(userId, record));
  }

  /** The same rule as a condition on a column of conversation ids. */
  whereSeenBy(userId: string, conversationId: PgColumn): SQL {
    const ids = this.allSeenBy(userId).map((record) => record.id);
    return inArray(conversationId, ids);
  }

  audienceOf(conversationId: string): (userId: string) => boolean {
    const record = this.records.get(conversationId);
    return (userId) => record !== undefined && canSee(userId, record);
  }

  isRoom(conversationId: string): boolean {
    return this.records.get(conversationId)?.kind === 'room';
  }

  rooms(): ConversationRecord[] {
    return [...this.records.values()].filter((record) => record.kind === 'room');
  }
}
