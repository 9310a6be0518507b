/** Undoes what a call set up: a timer, a listener or a subscription. */
export type Cancel = () => void;

/** Everything that depends on time takes a clock, so that tests move time instead of waiting. */
export interface Clock {
  /** Milliseconds since 1970. */
  now: () => number;
  after: (milliseconds: number, callback: () => void) => Cancel;
  every: (milliseconds: number, callback: () => void) => Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after: (milliseconds, callback) => {
    const timer = setTimeout(callback, milliseconds);
    return () => clearTimeout(timer);
  },
  every: (milliseconds, callback) => {
    const timer = setInterval(callback, milliseconds);
    return () => clearInterval(timer);
  },
};

/** A clock's reading as the ISO 8601 string that the API and the database use. */
export function toTime(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}
