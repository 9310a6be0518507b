import type { Poll } from '@porchlight/contract';
import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { formatClockTime, type Moment } from '../../../shared/utils/dates';

function nameComingDay(moment: Moment, now: Moment, t: TFunction): string {
  const daysAhead = differenceInCalendarDays(moment, now);
  if (daysAhead === 0) return t('polls.closing.today');
  if (daysAhead === 1) return t('polls.closing.tomorrow');
  if (daysAhead > 1 && daysAhead < daysInWeek) return format(moment, 'EEEE');
  return format(moment, isSameYear(moment, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "today, 18:00", "Friday, 18:00" or "2 May, 18:00". */
export function formatClosingTime(moment: Moment, now: Moment, t: TFunction): string {
  const day = nameComingDay(moment, now, t);
  return t('polls.closing.dayAndTime', { day, time: formatClockTime(moment) });
}

/** The line under the question. Only the server says that a poll is closed, never a phone's clock. */
export function describePoll(poll: Poll, now: Moment, t: TFunction): string {
  const count = poll.votes.length;
  if (poll.closed) {
    return `${t('polls.closed')} · ${count > 0 ? t('polls.voters', { count }) : t('polls.noVotes')}`;
  }
  const rule = t(poll.multi ? 'polls.pickAny' : 'polls.pickOne');
  if (poll.closesAt === null) return rule;
  return `${rule} · ${t('polls.closes', { when: formatClosingTime(poll.closesAt, now, t) })}`;
}
