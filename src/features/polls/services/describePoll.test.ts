import { aPoll } from '../../../../dev/testing/pollFixtures';
import { t } from '../../../../dev/testing/wording';
import { formatClockTime } from '../../../shared/utils/dates';
import { describePoll } from './describePoll';

const THURSDAY = new Date(2027, 0, 7, 9, 41);

it.each([
  ['Pick one', {}],
  ['Pick any', { multi: true }],
  ['Closed · No votes', { closed: true }],
  ['Closed · 1 voter', { closed: true, votes: [{ userId: 'maya', optionIndexes: [0, 1] }] }],
])('says "%s"', (line, fields) => {
  expect(describePoll(aPoll(fields), THURSDAY, t)).toBe(line);
});

it.each([
  ['today', new Date(2027, 0, 7, 18)],
  ['tomorrow', new Date(2027, 0, 8, 0)],
  ['Wednesday', new Date(2027, 0, 13, 18)],
  ['14 Jan', new Date(2027, 0, 14, 8)],
  ['2 May 2028', new Date(2028, 4, 2, 18)],
])('names a closing day as %s', (day, time) => {
  expect(describePoll(aPoll({ closesAt: time.toISOString() }), THURSDAY, t)).toBe(
    `Pick one · closes ${day}, ${formatClockTime(time)}`,
  );
});
