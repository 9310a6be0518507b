import { DAY, type Cancel } from '@porchlight/contract';
import { RequestError, type Client } from '../../../shared/services';
import { retryDelay } from '../../../shared/utils/retryDelay';
import type { Entry, Failure } from './entries';
import { lastingFailureOf } from './failures';
import type { SavedEntries } from './SavedEntries';

const GIVE_UP_AFTER = DAY;

export interface LaneNeeds {
  client: Client;
  entries: SavedEntries;
  giveUp: (entry: Entry, failure: Failure) => Promise<void>;
}

interface Work {
  next: (entries: Entry[]) => Entry | undefined;
  /** Takes the entry one step on. It is read afresh for each, as it may have been edited. */
  advance: (entry: Entry) => Promise<void>;
  /** A step may leave work for another lane. */
  afterStep: () => void;
}

/** Works through one conversation's entries in order, so that one that is stuck stops no other. */
export class Lane {
  private isWorking = false;
  private isStopped = false;
  /** The connection came back while a request was out, so that request's failure says nothing. */
  private wasHurried = false;
  private failures = 0;
  /** It holds the lane only while the entry that failed is next, as that one may be deleted. */
  private wait: { entryNumber: number; cancel: Cancel } | null = null;

  constructor(
    private readonly needs: LaneNeeds,
    private readonly work: Work,
  ) {}

  /** Starts working, unless it is at it already or is waiting to try again. */
  resume(): void {
    if (!this.isWorking) void this.workThrough();
  }

  /** Tries at once, and starts the waits over from the shortest. */
  hurry(): void {
    this.failures = 0;
    this.wasHurried = true;
    this.stopWaiting();
    this.resume();
  }

  stop(): void {
    this.isStopped = true;
    this.stopWaiting();
  }

  private get next(): Entry | undefined {
    const entry = this.work.next(this.needs.entries.all);
    return this.isStopped || entry?.number === this.wait?.entryNumber ? undefined : entry;
  }

  private async workThrough(): Promise<void> {
    this.isWorking = true;
    for (let entry = this.next; entry; entry = this.next) {
      this.wasHurried = false;
      this.stopWaiting();
      await this.step(entry).catch((error: unknown) => this.waitAfter(entry, error));
      this.work.afterStep();
    }
    this.isWorking = false;
  }

  private async step(entry: Entry): Promise<void> {
    const { client, giveUp } = this.needs;
    if (client.device.clock.now() - entry.queuedAt >= GIVE_UP_AFTER) {
      return giveUp(entry, { cause: 'expired' });
    }
    try {
      await this.work.advance(entry);
      this.failures = 0;
    } catch (error) {
      const failure = lastingFailureOf(error);
      if (!failure) throw error;
      await giveUp(entry, failure);
    }
  }

  private waitAfter(entry: Entry, error: unknown): void {
    if (this.wasHurried || this.isStopped) return;
    this.failures += 1;
    const askedWait = error instanceof RequestError ? error.retryAfter : 0;
    const delay = Math.max(retryDelay(this.failures), askedWait);
    const cancel = this.needs.client.device.clock.after(delay, () => {
      this.stopWaiting();
      this.resume();
    });
    this.wait = { entryNumber: entry.number, cancel };
  }

  private stopWaiting(): void {
    this.wait?.cancel();
    this.wait = null;
  }
}
