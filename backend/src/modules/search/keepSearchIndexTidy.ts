import { sql } from 'drizzle-orm';
import type { Needs } from '../../services';

/** At their usual length, about twice as many messages fill PostgreSQL's list. */
export const CHANGES_BETWEEN_MERGES = 3000;

/**
 * PostgreSQL keeps the search index's new entries in a list, and the insert that fills the list has
 * to merge it while everyone's sends wait. Merging it sooner, on another connection, spares them.
 */
export function keepSearchIndexTidy({ database, events }: Needs<'database' | 'events'>): void {
  let changes = 0;
  events.on('messageChanged', async () => {
    changes += 1;
    // Changes during a merge count past the mark, so they start no second one.
    if (changes !== CHANGES_BETWEEN_MERGES) return;
    try {
      await database.execute(sql`select gin_clean_pending_list('messages_by_pieces')`);
    } finally {
      changes = 0;
    }
  });
}
