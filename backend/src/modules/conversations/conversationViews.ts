import type { Conversation, Message } from '@porchlight/contract';
import { and, desc, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { conversations, readMarkers } from '../../db/schema/conversations';
import { messages } from '../../db/schema/messages';
import { findMessages } from '../messages/loadMessages';
import type { ConversationRecord } from './ConversationDirectory';

/** The newest message that somebody wrote in each conversation that has one. */
export async function loadLastMessages(
  queries: Queries,
  conversationIds: string[],
): Promise<Message[]> {
  const isWritten = and(isNotNull(messages.senderId), ne(messages.kind, 'system'));
  const newest = queries
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.conversationId, conversations.id), isWritten))
    .orderBy(desc(messages.seq))
    .limit(1)
    .as('newest');
  const rows = await queries
    .select({ id: newest.id })
    .from(conversations)
    .crossJoinLateral(newest)
    .where(inArray(conversations.id, conversationIds));
  const ids = rows.map((row) => row.id);
  return findMessages(queries, ids);
}

type Viewpoint = (record: ConversationRecord, userId: string) => Conversation;

/** Loads what it takes to show each of these conversations as each of these members sees it. */
export async function loadViews(
  queries: Queries,
  records: ConversationRecord[],
  userIds: string[],
): Promise<Viewpoint> {
  const ids = records.map((record) => record.id);
  const lastMessages = await loadLastMessages(queries, ids);
  const markers = await queries
    .select()
    .from(readMarkers)
    .where(and(inArray(readMarkers.conversationId, ids), inArray(readMarkers.userId, userIds)));

  return ({ id, kind, name, memberIds, archived, createdAt, foundersKey }, userId) => {
    const lastMessage = lastMessages.find((message) => message.conversationId === id) ?? null;
    const marker = markers.find((row) => row.conversationId === id && row.userId === userId);
    // Both times start at the conversation's own, so that a new one is not bold.
    const lastMessageAt = lastMessage?.createdAt ?? createdAt;
    const lastReadAt = marker?.lastReadAt ?? createdAt;
    const founderIds = foundersKey?.split(',') ?? [];
    return {
      id,
      kind,
      name,
      memberIds,
      formerMemberIds: founderIds.filter((founderId) => !memberIds.includes(founderId)),
      archived,
      lastMessageAt,
      lastReadAt,
      lastMessage,
    };
  };
}
