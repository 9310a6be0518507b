import { createInstance } from 'i18next';
import { formatClockTime, formatDaySeparator, formatDuration, formatListTime } from './dates';

const common = { today: 'Today', yesterday: 'Yesterday' };
const i18n = createInstance();
beforeAll(() => i18n.init({ lng: 'en', resources: { en: { translation: { common } } } }));

const THURSDAY_MORNING = '2027-01-14T09:41';

describe('a time in a list', () => {
  it('is the clock time for today', () => {
    expect(formatListTime('2027-01-14T09:38', THURSDAY_MORNING, i18n.t)).toMatch(/^9:38( AM)?$/);
  });

  it.each([
    ['2027-01-13T23:59', 'Yesterday'],
    ['2027-01-12T12:00', 'Tuesday'],
    ['2027-01-08T00:00', 'Friday'],
    ['2027-01-07T23:59', '7 Jan'],
    ['2026-11-14T12:00', '14 Nov 2026'],
    ['2027-01-16T12:00', '16 Jan'],
  ])('writes %s as %s', (moment, expected) => {
    expect(formatListTime(moment, THURSDAY_MORNING, i18n.t)).toBe(expected);
  });
});

describe('a day separator', () => {
  it.each([
    ['2027-01-14T00:00', 'Today'],
    ['2027-01-13T00:00', 'Yesterday'],
    ['2027-01-02T12:00', '2 January'],
    ['2026-12-31T12:00', '31 December 2026'],
  ])('writes %s as %s', (moment, expected) => {
    expect(formatDaySeparator(moment, THURSDAY_MORNING, i18n.t)).toBe(expected);
  });

  it('counts a day of 25 hours as one day', () => {
    expect(formatDaySeparator('2026-11-01T00:10', '2026-11-01T23:50', i18n.t)).toBe('Today');
  });
});

describe('a clock time', () => {
  it('has 24 hours where that is the habit', () => {
    expect(formatClockTime('2027-01-14T18:20', true)).toBe('18:20');
  });

  it('has AM and PM elsewhere', () => {
    expect(formatClockTime('2027-01-14T18:20', false)).toBe('6:20 PM');
  });
});

describe('a duration', () => {
  it.each([
    [-1, '0:00'],
    [42, '0:42'],
    [59.9, '0:59'],
    [300, '5:00'],
    [3725, '1:02:05'],
  ])('writes %d seconds as %s', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });
});
