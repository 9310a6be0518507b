import { byLatestActivity, type Conversation } from '@porchlight/contract';
import { and, eq, sql } from 'drizzle-orm';
import { readMarkers } from '../../db/schema/conversations';
import { messages } from '../../db/schema/messages';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';
import type { Viewer } from '../sessions/sessions.service';
import { canSee } from './ConversationDirectory';
import { loadViews } from './conversationViews';

/** What rooms and DMs have in common. */
export class ConversationsService {
  constructor(
    private readonly needs: Needs<
      'conversationDirectory' | 'database' | 'events' | 'hub' | 'memberDirectory'
    >,
  ) {}

  async list({ userId }: Viewer): Promise<Conversation[]> {
    const records = this.needs.conversationDirectory.allSeenBy(userId);
    const view = await loadViews(this.needs.database, records, [userId]);
    return records.map((record) => view(record, userId)).sort(byLatestActivity);
  }

  async get({ userId }: Viewer, conversationId: string): Promise<Conversation> {
    const { conversationDirectory, database } = this.needs;
    const record = conversationDirectory.seenBy(userId, conversationId);
    const view = await loadViews(database, [record], [userId]);
    // Looked up again, in case it was renamed or archived while the queries ran.
    return view(conversationDirectory.seenBy(userId, conversationId), userId);
  }

  /** Reads up to a message and not up to "now", because the call may have waited in an outbox. */
  async markRead(viewer: Viewer, conversationId: string, messageId: string): Promise<void> {
    const { conversationDirectory, database, events, hub } = this.needs;
    const { userId } = viewer;
    conversationDirectory.seenBy(userId, conversationId);
    await database
      .insert(readMarkers)
      .values({ conversationId, userId, lastReadAt: await this.timeOf(conversationId, messageId) })
      .onConflictDoUpdate({
        target: [readMarkers.conversationId, readMarkers.userId],
        set: { lastReadAt: sql`greatest(${readMarkers.lastReadAt}, excluded.last_read_at)` },
      });

    const conversation = await this.get(viewer, conversationId);
    hub.sendToMember(userId, { type: 'conversation', conversation });
    const { lastReadAt } = conversation;
    await events.emit('conversationRead', { userId, conversationId, lastReadAt });
  }

  /** Once the write commits, tells everyone who sees the conversation that it is new or changed. */
  async publish(write: Write, conversationId: string): Promise<void> {
    const { conversationDirectory, events, hub, memberDirectory } = this.needs;
    const record = await conversationDirectory.reload(write, conversationId);
    const memberIds = memberDirectory.all().map((member) => member.id);
    const view = await loadViews(write.transaction, [record], memberIds);

    write.afterCommit(() => {
      for (const connection of hub.connections) {
        if (!canSee(connection.userId, record)) continue;
        connection.send({ type: 'conversation', conversation: view(record, connection.userId) });
      }
      void events.emit('conversationChanged', record);
    });
  }

  private async timeOf(conversationId: string, messageId: string): Promise<string> {
    const [message] = await this.needs.database
      .select({ createdAt: messages.createdAt })
      .from(messages)
      .where(and(eq(messages.id, messageId), eq(messages.conversationId, conversationId)));
    if (message) return message.createdAt;
    const field = 'messageId';
    throw new Refusal('invalid', 'That message is not in this conversation.', { field });
  }
}
