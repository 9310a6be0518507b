import { setImmediate } from 'node:timers/promises';

/** Enough turns of the event loop for an answer to reach a phone, and its next request a proxy. */
const TURNS_TO_CROSS_LOOPBACK = 4;

/** What the proxies have asked the server. Tests wait on this, and never for a length of time. */
export class Traffic {
  private readonly underWay = new Set<Promise<unknown>>();

  track<Result>(exchange: Promise<Result>): Promise<Result> {
    this.underWay.add(exchange);
    return exchange.finally(() => this.underWay.delete(exchange));
  }

  /** Lets what is under way be answered, but not what follows from it. False if there was none. */
  async roundTrip(): Promise<boolean> {
    for (let turn = 0; turn < TURNS_TO_CROSS_LOOPBACK; turn += 1) await setImmediate();
    return (await Promise.allSettled([...this.underWay])).length > 0;
  }

  async untilQuiet(): Promise<void> {
    if (await this.roundTrip()) await this.untilQuiet();
  }
}
