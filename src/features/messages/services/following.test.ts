import { shouldFollow } from './following';

const atTheEnd = { fromStart: 1000, fromEnd: 0 };
const above = { fromStart: 400, fromEnd: 600 };

it('stops following when the member scrolls up', () => {
  expect(shouldFollow(true, atTheEnd, { fromStart: 980, fromEnd: 20 })).toBe(false);
});

it('goes on following while arrivals outrun the scroll', () => {
  expect(shouldFollow(true, atTheEnd, { fromStart: 1020, fromEnd: 700 })).toBe(true);
});

it('goes on following when the list bounces back from beyond its end', () => {
  expect(shouldFollow(true, { fromStart: 1060, fromEnd: -60 }, atTheEnd)).toBe(true);
});

it('does not follow when an older page moves the start', () => {
  expect(shouldFollow(false, above, { ...above, fromStart: 3000 })).toBe(false);
});

it('follows again once the member is back near the end', () => {
  expect(shouldFollow(false, above, { fromStart: 970, fromEnd: 30 })).toBe(true);
});
