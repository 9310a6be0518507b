import { isRefusal } from '../../../shared/services';
import type { History } from '../../history';
import { deliver } from './deliver';
import type { Entry } from './entries';
import { isMoot, wasTurnedAway } from './failures';
import type { LaneNeeds } from './Lane';
import { isDeletedLater, markAttempted, remove, setUploaded } from './queue';

/** First notes that the write is about to be attempted, and on the next call makes it. */
export async function advanceWrite(
  { client, entries }: LaneNeeds,
  history: History,
  entry: Entry,
): Promise<void> {
  if (!entry.isAttempted) return entries.change((all) => markAttempted(all, entry.number));

  try {
    await deliver(client, history, entry);
  } catch (error) {
    if (isRefusal(error, 'attachment_missing')) {
      await entries.change((all) => setUploaded(all, entry.number, []));
      // The lane's wait keeps a server that loses every upload from being sent them nonstop.
      throw new Error('The files must be uploaded again.');
    }
    // Deleting is the member's way past a send that a firewall, say, will never let through.
    const isWithdrawn = wasTurnedAway(error) && isDeletedLater(entries.all, entry);
    if (!isWithdrawn && !isMoot(entry, error)) throw error;
  }
  await entries.change((all) => remove(all, entry.number));
}
