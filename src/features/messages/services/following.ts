/** Within this many points of the end, the list counts as being there. */
const AT_THE_END = 8;
/** A scroll towards the end need only come this near. */
const NEAR_THE_END = 48;
/** The most that the composer, the keyboard and a banner can push the list back together. */
const LONGEST_PUSH = 600;

export interface ScrollPosition {
  offset: number;
  /** The offset at which the newest message is in view. */
  end: number;
}

export function isNearEnd({ offset, end }: ScrollPosition): boolean {
  return end - offset <= NEAR_THE_END;
}

function hasMemberScrolledUp(before: ScrollPosition, now: ScrollPosition): boolean {
  const movedUp = before.offset - now.offset;
  const shrunk = before.end - now.end;
  // A change of size moves the list too. A finger that is behind it shows in the next event.
  return Math.abs(shrunk) < 1 ? movedUp > 0 : movedUp - Math.max(shrunk, 0) > LONGEST_PUSH;
}

/**
 * Whether the list should keep its newest message in view after a scroll. Only scrolling up stops
 * it. Being far from the end does not: a burst of arrivals does that too.
 */
export function shouldFollow(
  wasFollowing: boolean,
  before: ScrollPosition,
  now: ScrollPosition,
): boolean {
  if (hasMemberScrolledUp(before, now)) return wasFollowing && now.end - now.offset <= AT_THE_END;
  return wasFollowing || isNearEnd(now);
}
