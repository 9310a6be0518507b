import type { Connection } from '../../realtime/Connection';
import type { Needs } from '../../services';
import { decidePush, type News } from './decidePush';
import { followNews } from './followNews';
import { Mailbox, type Letter } from './Mailbox';
import { Onlookers } from './Onlookers';

type PusherNeeds = Needs<
  'clock' | 'conversationDirectory' | 'events' | 'hub' | 'memberDirectory' | 'notifications'
>;

/** Sends pushes over members' sockets. It runs for every message, so it works from memory alone. */
export class Pusher {
  /** These three are by user id. */
  private readonly mailboxes = new Map<string, Mailbox>();
  private readonly listeners = new Map<string, Set<Connection>>();
  private readonly callPlaces = new Map<string, string | null>();
  private readonly onlookers: Onlookers;
  private lastNumber = 0;

  constructor(private readonly needs: PusherNeeds) {
    this.onlookers = new Onlookers(needs, (userId, topicId) => this.markSeen(userId, topicId));
  }

  listen(): void {
    const { events, hub } = this.needs;
    followNews(this.needs, (news) => this.spread(news));
    hub.onFrame('push.listen', ({ after }, connection) => this.addListener(connection, after));
    events.on('socketClosed', (connection) => {
      this.listeners.get(connection.userId)?.delete(connection);
    });
    this.discardWhatIsOver();
  }

  private discardWhatIsOver(): void {
    const { events } = this.needs;
    events.on('conversationRead', ({ userId, conversationId, lastReadAt }) =>
      this.markSeen(userId, conversationId, Date.parse(lastReadAt)),
    );
    events.on('knockAnswered', ({ id, toId }) => this.markSeen(toId, id));
    events.on('messageChanged', ({ type, message }) => {
      const { id, conversationId, createdAt, deleted, senderId } = message;
      if (deleted) this.discard(({ messageId }) => messageId === id);
      // Sending moves the sender's read marker too.
      if (type === 'message.created' && senderId) {
        this.markSeen(senderId, conversationId, Date.parse(createdAt));
      }
    });
    events.on('memberCallChanged', ({ userId, conversationId }) => {
      const leftId = this.callPlaces.get(userId);
      this.callPlaces.set(userId, conversationId);
      if (!leftId || [...this.callPlaces.values()].includes(leftId)) return;
      this.discard(({ kind, topicId }) => kind === 'voiceStarted' && topicId === leftId);
    });
    events.on('memberLeft', ({ userId }) => {
      this.mailboxes.delete(userId);
      this.discard(({ senderId }) => senderId === userId);
    });
  }

  private spread(news: News): void {
    const { clock, memberDirectory, notifications } = this.needs;
    // Taken from the clock, so that a phone's last number still means something after a restart.
    this.lastNumber = Math.max(this.lastNumber + 1, clock.now());
    const lookingIds = this.onlookers.userIdsAt(news.topicId);
    // Mailboxes share one letter, or each message would leave the collector one for each member.
    const common: Letter = { kind: news.kind, number: this.lastNumber, news };

    for (const userId of notifications.reachableUserIds) {
      const member = memberDirectory.find(userId);
      if (!member) continue;
      const choices = notifications.choicesOf(userId);
      const decision = decidePush(news, { member, choices, isLooking: lookingIds.has(userId) });
      if (!decision) continue;

      const letter = decision.kind === common.kind ? common : { ...common, kind: decision.kind };
      const mailbox = this.mailboxOf(userId);
      mailbox.keep(letter);
      if (decision.when !== 'now' || !mailbox.takeTurn(letter)) continue;
      for (const connection of this.listeners.get(userId) ?? []) this.deliver(letter, connection);
    }
  }

  private addListener(connection: Connection, lastNumber: number): void {
    const { clock, memberDirectory, notifications } = this.needs;
    const { userId } = connection;
    const member = memberDirectory.find(userId);
    if (!member) return;
    this.listeners.set(userId, new Set(this.listeners.get(userId)).add(connection));

    const choices = notifications.choicesOf(userId);
    for (const letter of this.mailboxOf(userId).missedAfter(lastNumber, clock.now())) {
      // Decided again, because the member may have changed their choices meanwhile.
      const isLooking = this.onlookers.userIdsAt(letter.news.topicId).has(userId);
      const decision = decidePush(letter.news, { member, choices, isLooking });
      if (decision?.when === 'now') this.deliver({ ...letter, kind: decision.kind }, connection);
    }
  }

  private deliver({ kind, number, news }: Letter, connection: Connection): void {
    const { memberDirectory, notifications } = this.needs;
    const senderName = memberDirectory.find(news.senderId)?.displayName;
    if (senderName === undefined || !notifications.hasToken(connection.sessionId)) return;
    connection.send({ type: 'push', push: { kind, senderName, topicId: news.topicId, number } });
  }

  private markSeen(userId: string, topicId: string, until = Infinity): void {
    const isSeen = (news: News): boolean => news.topicId === topicId && news.happenedAt <= until;
    this.mailboxes.get(userId)?.discard(isSeen);
  }

  private discard(matches: (news: News) => boolean): void {
    for (const mailbox of this.mailboxes.values()) mailbox.discard(matches);
  }

  private mailboxOf(userId: string): Mailbox {
    const known = this.mailboxes.get(userId);
    if (known) return known;
    const mailbox = new Mailbox();
    this.mailboxes.set(userId, mailbox);
    return mailbox;
  }
}
