/** In bits a second. */
export const MAX_BITRATE = 2_500_000;
/** One bad link slows the screen for everyone, but never below this. */
export const MIN_BITRATE = 300_000;

const HEAVY_LOSS = 0.1;
const LONG_LAG = 400;
const FALL_REMEMBERED_FOR = 5000;
const BACK_OFF = 0.7;
const RECOVERY = 1.08;
/** A viewer may report many times a second, long before a change has had its effect. */
const STEP_INTERVAL = 500;

/** What a viewer's receiver report shows of its link. */
export interface LinkReport {
  lossRate: number;
  /** How long the oldest packet that it lacks has been on its way. */
  lag: number;
}

/**
 * Finds how much one viewer can take. Its own estimate (REMB) never rises far above what it is
 * receiving, so passing that on would hold a screen that starts to move to the bitrate that it had
 * while still. The limit therefore drops only while packets really are late or lost, and an
 * estimate that has just fallen says how far.
 */
export class ViewerBitrate {
  limit = MAX_BITRATE;
  private estimate = 0;
  private estimateFellAt = -Infinity;
  private changedAt = -Infinity;

  noteEstimate(bitrate: number, now: number): void {
    if (bitrate < this.estimate) this.estimateFellAt = now;
    this.estimate = bitrate;
  }

  noteReport({ lossRate, lag }: LinkReport, now: number): void {
    if (now - this.changedAt < STEP_INTERVAL) return;
    const isCongested = lossRate > HEAVY_LOSS || lag > LONG_LAG;
    const wanted = isCongested ? this.reducedLimit(now) : this.limit * RECOVERY;
    const limit = Math.round(Math.min(MAX_BITRATE, Math.max(MIN_BITRATE, wanted)));
    if (limit !== this.limit) this.changedAt = now;
    this.limit = limit;
  }

  private reducedLimit(now: number): number {
    const hasFallen = now - this.estimateFellAt < FALL_REMEMBERED_FOR;
    return Math.min(this.limit * BACK_OFF, hasFallen ? this.estimate : Infinity);
  }
}
