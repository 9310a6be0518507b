import { HOUR, toTime, type Cancel } from '@porchlight/contract';
import { isNull, lte, sql } from 'drizzle-orm';
import { logFailure } from '../../config/logger';
import { inTransaction } from '../../db/database';
import { attachments } from '../../db/schema/attachments';
import type { Needs } from '../../services';
import { releaseAttachments } from './messageAttachments';

const UNCLAIMED_LIFETIME = 48 * HOUR;

type SweepNeeds = Needs<'clock' | 'database' | 'events' | 'logger'>;

async function sweep({ clock, database, events }: SweepNeeds): Promise<void> {
  const storageKeys = await inTransaction(database, (transaction) => {
    const isOld = lte(attachments.uploadedAt, toTime(clock.now() - UNCLAIMED_LIFETIME));
    return releaseAttachments({ transaction }, sql`${isNull(attachments.messageId)} and ${isOld}`);
  });
  await events.emit('filesReleased', { storageKeys });
}

/** Removes the uploads that no message has claimed in time: at the start, and then each hour. */
export function sweepUnclaimed(needs: SweepNeeds): void {
  let running: Promise<void> | null = null;
  let stopTimer: Cancel | null = null;

  const run = (): Promise<void> =>
    (running ??= sweep(needs)
      .catch((error: unknown) => logFailure(needs.logger, 'Removing unclaimed uploads', error))
      .finally(() => (running = null)));

  needs.events.on('starting', () => {
    stopTimer = needs.clock.every(HOUR, () => void run());
    return run();
  });
  needs.events.on('stopping', async () => {
    stopTimer?.();
    await running;
  });
}
