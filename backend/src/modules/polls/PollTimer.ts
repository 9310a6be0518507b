import { MINUTE, SECOND, toTime, type Cancel } from '@porchlight/contract';
import { and, eq, lte, min } from 'drizzle-orm';
import { logFailure } from '../../config/logger';
import { onlyRow } from '../../db/database';
import { polls } from '../../db/schema/polls';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';
import { closePoll } from './closePoll';

/** A timer does not notice the machine's clock being set, and Node's overflows after 24 days. */
const LONGEST_WAIT = MINUTE;
const RETRY_WAIT = 5 * SECOND;

/** Closes timed polls. It asks the database which are due, so it misses none while it is down. */
export class PollTimer {
  private alarm: { at: number; cancel: Cancel } | null = null;
  private isStopped = false;

  constructor(private readonly needs: Needs<'clock' | 'events' | 'logger' | 'writer'>) {}

  listen(): void {
    const { events } = this.needs;
    events.on('starting', () => this.ring());
    events.on('messageChanged', ({ type, message: { poll } }) => {
      if (type === 'message.created' && poll?.closesAt) this.ringBy(Date.parse(poll.closesAt));
    });
    events.on('stopping', () => {
      this.isStopped = true;
      this.alarm?.cancel();
    });
  }

  private ringBy(at: number): void {
    if (this.isStopped || (this.alarm && this.alarm.at <= at)) return;
    const { clock } = this.needs;
    const wait = Math.min(Math.max(at - clock.now(), 0), LONGEST_WAIT);
    this.alarm?.cancel();
    this.alarm = { at, cancel: clock.after(wait, () => void this.ring()) };
  }

  private async ring(): Promise<void> {
    const { clock, logger, writer } = this.needs;
    this.alarm = null;
    try {
      await writer.transact((write) => this.closeDue(write));
    } catch (error) {
      logFailure(logger, 'Closing timed polls', error);
      this.ringBy(clock.now() + RETRY_WAIT);
    }
  }

  private async closeDue(write: Write): Promise<void> {
    const { clock, events } = this.needs;
    const { transaction } = write;
    const isOpen = eq(polls.closed, false);
    const isDue = and(isOpen, lte(polls.closesAt, toTime(clock.now())));
    for (const { messageId } of await transaction.select().from(polls).where(isDue)) {
      await closePoll(write, events, { messageId, closerId: null });
    }
    const { next } = onlyRow(
      await transaction
        .select({ next: min(polls.closesAt) })
        .from(polls)
        .where(isOpen),
    );
    if (next !== null) this.ringBy(Date.parse(next));
  }
}
