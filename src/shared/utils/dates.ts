import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import type { TFunction } from 'i18next';

/** A date, an ISO string from the server, or milliseconds from a clock. */
export type Moment = Date | string | number;

const DAYS_IN_WEEK = 7;

// Writing out one in the afternoon shows the habit without relying on Intl's optional fields.
const PHONE_USES_24_HOURS = new Intl.DateTimeFormat(undefined, { hour: 'numeric' })
  .format(new Date(2000, 0, 1, 13))
  .includes((13).toLocaleString());

/** "18:20" or "6:20 PM". */
export function formatClockTime(
  moment: Moment,
  uses24Hours: boolean = PHONE_USES_24_HOURS,
): string {
  return format(moment, uses24Hours ? 'H:mm' : 'h:mm a');
}

/** For a row in a list: "9:38", "Yesterday", "Tuesday", "2 Jan" or "2 Jan 2025". */
export function formatListTime(moment: Moment, now: Moment, t: TFunction): string {
  if (differenceInCalendarDays(now, moment) === 0) return formatClockTime(moment);
  return nameRecentDay(moment, now, t) ?? formatDate(moment, now, 'd MMM');
}

/** "Today", "Yesterday", "Tuesday", "2 January" or "2 January 2025". */
export function formatDaySeparator(moment: Moment, now: Moment, t: TFunction): string {
  return nameRecentDay(moment, now, t) ?? formatDate(moment, now, 'd MMMM');
}

/** "0:42", "12:05" or "1:02:05". */
export function formatDuration(totalSeconds: number): string {
  const whole = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const seconds = twoDigits(whole % 60);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function nameRecentDay(moment: Moment, now: Moment, t: TFunction): string | null {
  const daysAgo = differenceInCalendarDays(now, moment);
  if (daysAgo === 0) return t('common.today');
  if (daysAgo === 1) return t('common.yesterday');
  return daysAgo > 1 && daysAgo < DAYS_IN_WEEK ? format(moment, 'EEEE') : null;
}

function formatDate(moment: Moment, now: Moment, pattern: string): string {
  return format(moment, isSameYear(moment, now) ? pattern : `${pattern} yyyy`);
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
