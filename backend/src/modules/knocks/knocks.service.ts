import {
  KNOCK_INTERVAL,
  KNOCK_KEPT_AFTER_EXPIRY,
  KNOCK_LIFETIME,
  KNOCKED_RECENTLY_MESSAGE,
  knockTimeLeft,
  SECOND,
  toTime,
  type Knock,
  type KnockAnswer,
  type KnockFrame,
  type KnockList,
  type SendKnockRequest,
} from '@porchlight/contract';
import { and, asc, desc, eq, gt, lte, or, type SQL } from 'drizzle-orm';
import { knocks } from '../../db/schema/knocks';
import { Refusal } from '../../errors';
import type { Connection } from '../../realtime/Connection';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';
import type { Viewer } from '../sessions/sessions.service';

/** Knocks take their turn at the writer, so two sent at once cannot both pass the limit. */
export class KnocksService {
  constructor(
    private readonly needs: Needs<
      'clock' | 'database' | 'events' | 'hub' | 'memberDirectory' | 'writer'
    >,
  ) {
    const { events, hub } = needs;
    hub.onFrame('knock.reply', ({ id, reply }, connection) => this.answer(connection, id, reply));
    events.on('socketOpened', (connection) => this.deliverWaiting(connection));
    events.on('memberLeft', ({ userId }) => this.forget(userId));
  }

  /** The member's recent knocks, sent and received, oldest first. */
  async list({ userId }: Pick<Viewer, 'userId'>): Promise<KnockList> {
    const { clock, database } = this.needs;
    const rows = await database
      .select()
      .from(knocks)
      .where(and(involves(userId), gt(knocks.sentAt, this.keptSince())))
      .orderBy(asc(knocks.sentAt));
    return { knocks: rows, now: toTime(clock.now()) };
  }

  send(
    { userId }: Viewer,
    { id, toId }: SendKnockRequest,
  ): Promise<{ knock: Knock; isNew: boolean }> {
    const { clock, hub, writer } = this.needs;
    return writer.transact(async (write) => {
      const [known] = await write.transaction.select().from(knocks).where(eq(knocks.id, id));
      if (known?.fromId === userId) return { knock: known, isNew: false };
      if (known) throw new Refusal('conflict', 'Another knock has that id.', { field: 'id' });

      const hadToWait = ![...hub.connections].some((connection) => connection.userId === toId);
      const sentAt = toTime(clock.now());
      const knock: Knock = { id, fromId: userId, toId, sentAt, reply: 'none', hadToWait };
      this.requireBuddy(knock);
      await requireNoRecentKnock(write, knock);
      await write.transaction.delete(knocks).where(lte(knocks.sentAt, this.keptSince()));
      await write.transaction.insert(knocks).values(knock);
      write.afterCommit(() => this.announce('knockSent', knock));
      return { knock, isNew: true };
    });
  }

  private answer(connection: Connection, id: string, reply: KnockAnswer): Promise<void> {
    return this.needs.writer.transact(async (write) => {
      const isThisOne = and(eq(knocks.id, id), eq(knocks.toId, connection.userId));
      const [knock] = await write.transaction.select().from(knocks).where(isThisOne);
      if (!knock) return;
      if (this.isOpen(knock)) {
        await write.transaction.update(knocks).set({ reply }).where(isThisOne);
        write.afterCommit(() => this.announce('knockAnswered', { ...knock, reply }));
      } else {
        // A phone repeats its reply until it hears how the knock ended.
        connection.send(this.frameOf(knock));
      }
    });
  }

  private async deliverWaiting(connection: Connection): Promise<void> {
    for (const knock of (await this.list(connection)).knocks) {
      if (knock.toId === connection.userId && this.isOpen(knock))
        connection.send(this.frameOf(knock));
    }
  }

  private async forget(userId: string): Promise<void> {
    await this.needs.database.delete(knocks).where(involves(userId));
  }

  private requireBuddy({ fromId, toId }: Knock): void {
    const field = 'toId';
    if (toId === fromId) throw new Refusal('invalid', 'Pick someone besides you.', { field });
    if (!this.needs.memberDirectory.isCurrent(toId)) {
      throw new Refusal('invalid', 'That person is not on this server.', { field });
    }
  }

  private announce(event: 'knockSent' | 'knockAnswered', knock: Knock): void {
    const { events, hub } = this.needs;
    hub.sendTo((userId) => userId === knock.fromId || userId === knock.toId, this.frameOf(knock));
    void events.emit(event, knock);
  }

  private frameOf(knock: Knock): KnockFrame {
    return { type: 'knock', knock, now: toTime(this.needs.clock.now()) };
  }

  private isOpen(knock: Knock): boolean {
    return knock.reply === 'none' && knockTimeLeft(knock, this.needs.clock.now()) > 0;
  }

  private keptSince(): string {
    return toTime(this.needs.clock.now() - KNOCK_LIFETIME - KNOCK_KEPT_AFTER_EXPIRY);
  }
}

function involves(userId: string): SQL | undefined {
  return or(eq(knocks.fromId, userId), eq(knocks.toId, userId));
}

async function requireNoRecentKnock({ transaction }: Write, knock: Knock): Promise<void> {
  const [last] = await transaction
    .select()
    .from(knocks)
    .where(and(eq(knocks.fromId, knock.fromId), eq(knocks.toId, knock.toId)))
    .orderBy(desc(knocks.sentAt));
  const wait = last ? Date.parse(last.sentAt) + KNOCK_INTERVAL - Date.parse(knock.sentAt) : 0;
  if (wait <= 0) return;
  const retryAfterSeconds = Math.ceil(wait / SECOND);
  throw new Refusal('knocked_recently', KNOCKED_RECENTLY_MESSAGE, { retryAfterSeconds });
}
