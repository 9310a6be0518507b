import { parse, subDays, subMinutes } from 'date-fns';
import type { SampleGroup } from './SampleGroup';

/** A time, counted back from the moment when the group is made. */
type Moment = (now: number) => Date;

/** Something that happened in the sample group. It lasts under an hour, as an access token does. */
export interface Episode {
  at: Moment;
  play: (group: SampleGroup) => Promise<void>;
}

export function episode(at: Moment, play: Episode['play']): Episode {
  return { at, play };
}

/** `daysAgo(1, '19:30')` is yesterday evening. */
export function daysAgo(days: number, time: string): Moment {
  return (now) => parse(time, 'HH:mm', subDays(now, days));
}

export function minutesAgo(minutes: number): Moment {
  return (now) => subMinutes(now, minutes);
}
