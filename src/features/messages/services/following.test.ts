import { shouldFollow } from './following';

const atTheEnd = { offset: 1000, end: 1000 };
const above = { offset: 400, end: 1000 };

describe('a list that is following', () => {
  it('stops when the member scrolls up', () => {
    expect(shouldFollow(true, atTheEnd, { offset: 980, end: 1000 })).toBe(false);
  });

  it('stops on a leap to the top, even as a message arrives', () => {
    expect(shouldFollow(true, atTheEnd, { offset: 0, end: 1070 })).toBe(false);
  });

  it('goes on while arrivals outrun the scroll', () => {
    expect(shouldFollow(true, atTheEnd, { offset: 1020, end: 1700 })).toBe(true);
  });

  it('goes on when a tall composer shrinks just as its message is added', () => {
    expect(shouldFollow(true, atTheEnd, { offset: 850, end: 920 })).toBe(true);
  });

  it('goes on when it bounces back from beyond its end', () => {
    expect(shouldFollow(true, { offset: 1060, end: 1000 }, atTheEnd)).toBe(true);
  });
});

describe('a list that is not following', () => {
  it('stays so when an older page arrives', () => {
    expect(shouldFollow(false, above, { offset: 3400, end: 4000 })).toBe(false);
  });

  it('follows again once the member is back near the end', () => {
    expect(shouldFollow(false, above, { offset: 970, end: 1000 })).toBe(true);
  });
});
