import { SECOND, toTime, type Cancel } from '@porchlight/contract';
import { eq, sql } from 'drizzle-orm';
import { logFailure } from '../../config/logger';
import { isDatabaseUnreachable } from '../../db/errors';
import { sightings } from '../../db/schema/presence';
import type { Needs } from '../../services';

/** The most that a crash can lose. */
export const SAVE_DELAY = 10 * SECOND;

/** When each member was last seen. Heartbeats land in memory, and are saved together. */
export class Sightings {
  private readonly times = new Map<string, number>();
  private readonly unsavedIds = new Set<string>();
  private cancelSave: Cancel | null = null;
  private saving = Promise.resolve();

  constructor(private readonly needs: Needs<'clock' | 'database' | 'logger' | 'memberDirectory'>) {}

  async load(): Promise<void> {
    const rows = await this.needs.database.select().from(sightings);
    for (const { userId, lastSeenAt } of rows) this.times.set(userId, Date.parse(lastSeenAt));
  }

  lastOf(userId: string): number | null {
    return this.times.get(userId) ?? null;
  }

  note(userId: string): void {
    const { clock } = this.needs;
    this.times.set(userId, clock.now());
    this.unsavedIds.add(userId);
    this.cancelSave ??= clock.after(SAVE_DELAY, () => void this.save());
  }

  async forget(userId: string): Promise<void> {
    this.times.delete(userId);
    await this.saving;
    await this.needs.database.delete(sightings).where(eq(sightings.userId, userId));
  }

  save(): Promise<void> {
    this.cancelSave?.();
    this.cancelSave = null;
    this.saving = this.saving.then(() => this.writeUnsaved());
    return this.saving;
  }

  /** What cannot be written now goes with the next save. */
  private async writeUnsaved(): Promise<void> {
    const { database, logger, memberDirectory } = this.needs;
    const rows = [...this.times]
      .filter(([userId]) => this.unsavedIds.has(userId) && memberDirectory.isCurrent(userId))
      .map(([userId, time]) => ({ userId, lastSeenAt: toTime(time) }));
    this.unsavedIds.clear();
    if (rows.length === 0) return;

    const update = { target: sightings.userId, set: { lastSeenAt: sql`excluded.last_seen_at` } };
    try {
      await database.insert(sightings).values(rows).onConflictDoUpdate(update);
    } catch (error) {
      for (const { userId } of rows) this.unsavedIds.add(userId);
      if (!isDatabaseUnreachable(error)) logFailure(logger, 'Saving presence', error);
    }
  }
}
