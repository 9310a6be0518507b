import { DAY, type Cancel } from '@porchlight/contract';
import { ApiError, type Client } from '../../../shared/services';
import { retryDelay } from '../../../shared/utils/retryDelay';
import { lastingFailureOf } from './deliver';
import type { Entry, Failure } from './entries';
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
  private cancelWait: Cancel | null = null;

  constructor(
    private readonly needs: LaneNeeds,
    private readonly work: Work,
  ) {}

  /** Starts working, unless it is at it already or is waiting to try again. */
  resume(): void {
    if (!this.isWorking && !this.cancelWait) void this.workThrough();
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
    return this.isStopped || this.cancelWait ? undefined : this.work.next(this.needs.entries.all);
  }

  private async workThrough(): Promise<void> {
    this.isWorking = true;
    for (let entry = this.next; entry; entry = this.next) {
      this.wasHurried = false;
      await this.step(entry).catch((error: unknown) => this.waitAfter(error));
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

  private waitAfter(error: unknown): void {
    if (this.wasHurried || this.isStopped) return;
    this.failures += 1;
    const askedWait = error instanceof ApiError ? error.retryAfter : 0;
    const wait = Math.max(retryDelay(this.failures), askedWait);
    this.cancelWait = this.needs.client.device.clock.after(wait, () => {
      this.stopWaiting();
      this.resume();
    });
  }

  private stopWaiting(): void {
    this.cancelWait?.();
    this.cancelWait = null;
  }
}
