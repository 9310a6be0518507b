import {
  DEFAULT_NOTIFICATION_CHOICES,
  type ChangeNotificationPrefsRequest,
  type NotificationChoices,
  type NotificationPrefs,
} from '@porchlight/contract';
import { eq, inArray } from 'drizzle-orm';
import { notificationChoices, pushTokens } from '../../db/schema/notifications';
import { sessions } from '../../db/schema/sessions';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';
import type { Viewer } from '../sessions/sessions.service';

interface Registration {
  userId: string;
  sessionId: string;
  token: string;
}

/** Each member's choices and each session's push token, also in memory so a send needs no query. */
export class NotificationsService {
  /** The members who have a push token on some phone. */
  reachableUserIds: ReadonlySet<string> = new Set();
  private readonly choices = new Map<string, NotificationChoices>();
  private readonly registrations = new Map<string, Registration>();

  constructor(private readonly needs: Needs<'database' | 'events' | 'hub' | 'writer'>) {
    const { events } = needs;
    events.on('starting', () => this.load());
    events.on('sessionEnded', ({ sessionId }) => this.remember(sessionId, null));
    events.on('memberLeft', ({ userId }) => this.dropTokensOf(userId));
  }

  choicesOf(userId: string): NotificationChoices {
    return this.choices.get(userId) ?? DEFAULT_NOTIFICATION_CHOICES;
  }

  hasToken(sessionId: string): boolean {
    return this.registrations.has(sessionId);
  }

  get({ userId, sessionId }: Viewer): NotificationPrefs {
    const pushToken = this.registrations.get(sessionId)?.token ?? null;
    return { userId, ...this.choicesOf(userId), pushToken };
  }

  /** It takes its turn at the writer, so two phones that each flip a switch both get their way. */
  async change(
    viewer: Viewer,
    { pushToken, ...changed }: ChangeNotificationPrefsRequest,
  ): Promise<NotificationPrefs> {
    await this.needs.writer.transact(async (write) => {
      await holdSession(write, viewer);
      if (pushToken !== undefined) await this.saveToken(write, viewer, pushToken);
      if (Object.keys(changed).length > 0) await this.saveChoices(write, viewer, changed);
    });
    return this.get(viewer);
  }

  private async saveChoices(
    write: Write,
    { userId }: Viewer,
    changed: Partial<NotificationChoices>,
  ): Promise<void> {
    const choices = { ...this.choicesOf(userId), ...changed };
    await write.transaction
      .insert(notificationChoices)
      .values({ userId, ...choices })
      .onConflictDoUpdate({ target: notificationChoices.userId, set: choices });
    write.afterCommit(() => {
      this.choices.set(userId, choices);
      this.needs.hub.sendToMember(userId, { type: 'notification.choices', choices });
    });
  }

  private async saveToken(write: Write, viewer: Viewer, token: string | null): Promise<void> {
    const { userId, sessionId } = viewer;
    await write.transaction.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
    if (token) await write.transaction.insert(pushTokens).values({ sessionId, token });
    write.afterCommit(() => this.remember(sessionId, token ? { userId, sessionId, token } : null));
  }

  /** A removed member's sessions are kept, so their tokens do not go by themselves. */
  private async dropTokensOf(userId: string): Promise<void> {
    const sessionIds = [...this.registrations.values()]
      .filter((registration) => registration.userId === userId)
      .map(({ sessionId }) => sessionId);
    for (const sessionId of sessionIds) this.remember(sessionId, null);
    await this.needs.database.delete(pushTokens).where(inArray(pushTokens.sessionId, sessionIds));
  }

  private remember(sessionId: string, registration: Registration | null): void {
    if (registration) this.registrations.set(sessionId, registration);
    else this.registrations.delete(sessionId);
    this.reachableUserIds = new Set([...this.registrations.values()].map(({ userId }) => userId));
  }

  private async load(): Promise<void> {
    const { database } = this.needs;
    for (const { userId, ...choices } of await database.select().from(notificationChoices)) {
      this.choices.set(userId, choices);
    }
    const registrations = await database
      .select({ userId: sessions.userId, sessionId: sessions.id, token: pushTokens.token })
      .from(pushTokens)
      .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId));
    for (const registration of registrations) this.remember(registration.sessionId, registration);
  }
}

/** The session, or its whole account, may have gone while the write waited for its turn. */
async function holdSession({ transaction }: Write, { sessionId }: Viewer): Promise<void> {
  const isThisOne = eq(sessions.id, sessionId);
  const [session] = await transaction.select().from(sessions).where(isThisOne).for('key share');
  if (!session) throw new Refusal('unauthorized', 'Sign in first.');
}
