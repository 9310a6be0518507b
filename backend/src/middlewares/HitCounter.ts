import type { Clock } from '@porchlight/contract';
import type { ClientRateLimitInfo, Store } from 'express-rate-limit';

/** A store for express-rate-limit that follows our clock, as its own follows the system's. */
export class HitCounter implements Store {
  readonly localKeys = true;
  /** Windows are equally long, so they end in the order in which they were added. */
  private readonly windows = new Map<string, { hits: number; endsAt: number }>();

  constructor(
    private readonly clock: Clock,
    private readonly windowLength: number,
  ) {}

  increment(key: string): ClientRateLimitInfo {
    const now = this.clock.now();
    this.forgetEndedWindows(now);
    const window = this.windows.get(key) ?? { hits: 0, endsAt: now + this.windowLength };
    window.hits += 1;
    this.windows.set(key, window);
    // The library would compare a reset time with the system's clock.
    return { totalHits: window.hits, resetTime: undefined };
  }

  /** Milliseconds until this key's count starts again. */
  timeLeft(key: string): number {
    const window = this.windows.get(key);
    return window ? window.endsAt - this.clock.now() : 0;
  }

  decrement(key: string): void {
    const window = this.windows.get(key);
    if (window && window.hits > 1) window.hits -= 1;
    else this.windows.delete(key);
  }

  resetKey(key: string): void {
    this.windows.delete(key);
  }

  private forgetEndedWindows(now: number): void {
    for (const [key, { endsAt }] of this.windows) {
      // One that starts in the future is from before the clock stepped back.
      if (endsAt - this.windowLength <= now && now < endsAt) return;
      this.windows.delete(key);
    }
  }
}
