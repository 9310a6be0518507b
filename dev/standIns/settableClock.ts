import { type Clock, systemClock } from '@porchlight/contract';

export interface SettableClock extends Clock {
  set: (time: number) => void;
}

/** A clock that runs at the real pace from whatever time it was last set to. */
export function createSettableClock(start: number): SettableClock {
  let offset = start - Date.now();
  return {
    ...systemClock,
    now: () => Date.now() + offset,
    set: (time) => {
      offset = time - Date.now();
    },
  };
}
