import type { Connection } from '../../realtime/Connection';
import type { Needs } from '../../services';

/** Which conversation each connected phone has on its screen. */
export class Onlookers {
  private readonly conversationIds = new Map<Connection, string>();

  /** `onSeen` is called as a member opens a conversation, and again as they look away. */
  constructor(
    private readonly needs: Needs<'events' | 'hub'>,
    private readonly onSeen: (userId: string, conversationId: string) => void,
  ) {
    const { events, hub } = needs;
    hub.onFrame('looking', ({ conversationId }, connection) =>
      this.look(connection, conversationId),
    );
    events.on('socketOpened', ({ sessionId }) => this.forgetEarlierSocketsOf(sessionId));
    events.on('socketClosed', (connection) => void this.conversationIds.delete(connection));
  }

  userIdsAt(conversationId: string): Set<string> {
    const userIds = new Set<string>();
    for (const [{ userId }, shownId] of this.conversationIds) {
      if (shownId === conversationId) userIds.add(userId);
    }
    return userIds;
  }

  private look(connection: Connection, conversationId: string | null): void {
    const { userId } = connection;
    const previousId = this.conversationIds.get(connection);
    this.conversationIds.delete(connection);
    if (previousId) this.onSeen(userId, previousId);
    if (conversationId === null) return;

    this.conversationIds.set(connection, conversationId);
    this.onSeen(userId, conversationId);
    this.needs.hub.sendToMember(userId, { type: 'conversation.opened', conversationId });
  }

  /** A phone is often back before the server has noticed that its last socket died. */
  private forgetEarlierSocketsOf(sessionId: string): void {
    for (const connection of this.conversationIds.keys()) {
      if (connection.sessionId === sessionId) this.conversationIds.delete(connection);
    }
  }
}
