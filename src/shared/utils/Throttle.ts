import type { Cancel, Clock } from '@porchlight/contract';

/** Runs a task at once, then at most one in each interval: the latest of those that waited. */
export class Throttle {
  private waiting: (() => void) | null = null;
  private cancelRest: Cancel | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly interval: number,
  ) {}

  run(task: () => void): void {
    this.waiting = task;
    if (!this.cancelRest) this.runAndRest();
  }

  /** Runs the waiting task now, and leaves no timer behind. */
  flush(): void {
    const task = this.waiting;
    this.cancelRest?.();
    this.cancelRest = null;
    this.waiting = null;
    task?.();
  }

  private runAndRest(): void {
    const hasTask = this.waiting !== null;
    this.flush();
    if (hasTask) this.cancelRest = this.clock.after(this.interval, () => this.runAndRest());
  }
}
