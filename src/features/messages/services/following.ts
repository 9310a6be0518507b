/** Within this many points of the end, the list counts as being there. */
const AT_THE_END = 8;
/** A scroll towards the end need only come this near. */
const NEAR_THE_END = 48;

export interface ScrollPosition {
  fromStart: number;
  fromEnd: number;
}

/**
 * Whether the list should keep its newest message in view after a scroll. Only moving away from
 * the end stops it. Being far from the end does not: a burst of arrivals does that too.
 */
export function shouldFollow(
  wasFollowing: boolean,
  before: ScrollPosition,
  now: ScrollPosition,
): boolean {
  const hasMovedAway = now.fromStart < before.fromStart && now.fromEnd > before.fromEnd;
  return hasMovedAway ? now.fromEnd <= AT_THE_END : wasFollowing || now.fromEnd <= NEAR_THE_END;
}
