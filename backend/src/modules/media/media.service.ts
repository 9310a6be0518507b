import type { MediaPage, MediaQuery } from '@porchlight/contract';
import { and, desc, eq, inArray, lt, type SQL, type SQLWrapper } from 'drizzle-orm';
import { attachments } from '../../db/schema/attachments';
import { conversations } from '../../db/schema/conversations';
import { messages } from '../../db/schema/messages';
import type { Needs } from '../../services';
import { toAttachment } from '../attachments/toAttachment';
import type { Viewer } from '../sessions/sessions.service';

export class MediaService {
  constructor(private readonly needs: Needs<'conversationDirectory' | 'database'>) {}

  async page({ userId }: Viewer, query: MediaQuery): Promise<MediaPage> {
    const { id: messageId, conversationId, createdAt } = messages;
    const found = await this.needs.database
      .select({ attachment: attachments, message: { messageId, conversationId, createdAt } })
      .from(attachments)
      .innerJoin(messages, eq(messages.id, attachments.messageId))
      .where(inArray(attachments.id, this.newestIds(userId, query, query.limit + 1)))
      .orderBy(desc(attachments.mediaOrder));

    const rows = found.slice(0, query.limit);
    const items = rows.map(({ attachment, message }) => ({
      ...toAttachment(attachment),
      ...message,
      senderId: attachment.uploaderId,
    }));
    const hasMore = found.length > rows.length;
    return { items, nextCursor: hasMore ? String(rows.at(-1)?.attachment.mediaOrder) : null };
  }

  /**
   * Takes the newest of each conversation, then the newest of those. One walk down all attachments
   * would have to pass every file in other people's DMs.
   */
  private newestIds(userId: string, query: MediaQuery, count: number): SQLWrapper {
    const { database } = this.needs;
    const { type, cursor } = query;
    const newestOfEach = database
      .select({ id: attachments.id, mediaOrder: attachments.mediaOrder })
      .from(attachments)
      .where(
        and(
          eq(attachments.conversationId, conversations.id),
          type ? eq(attachments.type, type) : undefined,
          cursor ? lt(attachments.mediaOrder, Number(cursor)) : undefined,
        ),
      )
      .orderBy(desc(attachments.mediaOrder))
      .limit(count)
      .as('newest_of_each');
    return database
      .select({ id: newestOfEach.id })
      .from(conversations)
      .crossJoinLateral(newestOfEach)
      .where(this.whichConversations(userId, query))
      .orderBy(desc(newestOfEach.mediaOrder))
      .limit(count);
  }

  private whichConversations(userId: string, { conversationId }: MediaQuery): SQL {
    const { conversationDirectory } = this.needs;
    if (!conversationId) return conversationDirectory.whereSeenBy(userId, conversations.id);
    return eq(conversations.id, conversationDirectory.seenBy(userId, conversationId).id);
  }
}
