import type { StatusRequest } from '@porchlight/contract';
import { setStatus, showUp } from '../../testing/people';
import { episode, minutesAgo } from '../episode';
import type { Name } from '../people';

const STATUSES: [Name, Partial<StatusRequest>][] = [
  ['sam', { emoji: '🍞', text: 'Baking until noon' }],
  ['maya', { emoji: '☕', text: 'Free all afternoon' }],
  ['theo', { emoji: '🎮', text: 'One more round' }],
  ['kofi', { emoji: '📚', text: 'Exams until Friday', mode: 'away' }],
  ['lena', { emoji: '✈️', text: 'In Lisbon' }],
];

/** They have just looked in. With no phone running, they drift to Away and then to Offline. */
const JUST_SEEN: Name[] = ['maya', 'theo', 'ines', 'kofi'];

export const statusEpisodes = [
  episode(minutesAgo(0), async ({ people }) => {
    for (const [name, status] of STATUSES) await setStatus(people[name], status);
    for (const name of JUST_SEEN) await (await showUp(people[name])).close();
  }),
];
