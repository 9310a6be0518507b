import type { Cancel, Clock } from '@porchlight/contract';

export interface ManualClock extends Clock {
  /** Moves time forward, and runs the timers that fall due, in order. */
  advance: (milliseconds: number) => void;
  /** Changes what the clock shows, as a person or a time server does. Timers are not affected. */
  shift: (milliseconds: number) => void;
}

interface Timer {
  dueAt: number;
  interval: number | null;
  callback: () => void;
}

/** A clock that stands still until a test moves it. */
export function createManualClock(start = Date.parse('2027-01-07T09:41:00Z')): ManualClock {
  const timers = new Set<Timer>();
  let origin = start;
  let elapsed = 0;

  function add(timer: Timer): Cancel {
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function nextDue(end: number): Timer | undefined {
    const due = [...timers].filter((timer) => timer.dueAt <= end);
    return due.sort((first, second) => first.dueAt - second.dueAt)[0];
  }

  function advance(milliseconds: number): void {
    const end = elapsed + milliseconds;
    for (let timer = nextDue(end); timer; timer = nextDue(end)) {
      elapsed = Math.max(elapsed, timer.dueAt);
      if (timer.interval === null) timers.delete(timer);
      else timer.dueAt += timer.interval;
      timer.callback();
    }
    elapsed = end;
  }

  return {
    now: () => origin + elapsed,
    after: (delay, callback) => add({ dueAt: elapsed + delay, interval: null, callback }),
    every: (interval, callback) => add({ dueAt: elapsed + interval, interval, callback }),
    advance,
    shift: (milliseconds) => {
      origin += milliseconds;
    },
  };
}
