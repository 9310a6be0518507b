import { compareAsc } from 'date-fns';
import { createSettableClock, type SettableClock } from '../standIns/settableClock';
import type { TestServer } from '../testing/server';
import { daysAgo } from './episode';
import { episodes } from './episodes';
import { refreshSessions } from './people';
import { foundGroup, type SampleGroup } from './SampleGroup';

const FIRST_DAY = daysAgo(24, '18:30');

/**
 * Lives through the last weeks of Elm Street, up to `now`, by the real API. The caller starts an
 * empty server on the clock that it is given, and stops it afterwards.
 */
export async function createSampleGroup(
  startServer: (clock: SettableClock) => Promise<TestServer>,
  now = Date.now(),
): Promise<{ server: TestServer; group: SampleGroup }> {
  const clock = createSettableClock(FIRST_DAY(now).getTime());
  const server = await startServer(clock);
  try {
    const group = await foundGroup(server, clock);
    const inOrder = episodes.toSorted((first, second) => compareAsc(first.at(now), second.at(now)));
    for (const { at, play } of inOrder) {
      clock.set(Math.max(clock.now(), at(now).getTime()));
      await refreshSessions(server, group.people);
      await play(group);
    }
    clock.set(now);
    return { server, group };
  } catch (error) {
    await server.stop();
    throw error;
  }
}
