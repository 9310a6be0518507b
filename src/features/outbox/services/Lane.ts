import { DAY, type Cancel } from '@porchlight/contract';
import { ApiError, type Client } from '../../../shared/services';
import { retryDelay } from '../../../shared/utils/retryDelay';
import type { History } from '../../history';
import { deliver, isMoot, lastingFailureOf } from './deliver';
import type { Entry, Failure } from './entries';
import { markAttempted, nextOf, remove } from './queue';
import type { SavedEntries } from './SavedEntries';

const GIVE_UP_AFTER = DAY;

interface Needs {
  client: Client;
  history: History;
  entries: SavedEntries;
  giveUp: (entry: Entry, failure: Failure) => Promise<void>;
}

/** Sends one conversation's writes, in order. Each has its own, so one that is stuck stops none. */
export class Lane {
  private isSending = false;
  private isStopped = false;
  /** The connection came back while a request was out, so that request's failure says nothing. */
  private wasHurried = false;
  private failures = 0;
  private cancelWait: Cancel | null = null;

  constructor(
    private readonly conversationId: string,
    private readonly needs: Needs,
  ) {}

  /** Starts sending, unless it is at it already or is waiting to try again. */
  resume(): void {
    if (!this.isSending && !this.cancelWait) void this.sendAll();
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
    if (this.isStopped || this.cancelWait) return undefined;
    return nextOf(this.needs.entries.all, this.conversationId);
  }

  private async sendAll(): Promise<void> {
    this.isSending = true;
    for (let entry = this.next; entry; entry = this.next) {
      this.wasHurried = false;
      await this.advance(entry).catch((error: unknown) => this.waitAfter(error));
    }
    this.isSending = false;
  }

  /** Takes the entry one step on. It is read afresh for each, as it may have been edited. */
  private async advance(entry: Entry): Promise<void> {
    const { client, entries, giveUp, history } = this.needs;
    if (client.device.clock.now() - entry.queuedAt >= GIVE_UP_AFTER) {
      return giveUp(entry, { cause: 'expired' });
    }
    if (!entry.isAttempted) return entries.change((all) => markAttempted(all, entry.number));

    try {
      await deliver(client, history, entry);
    } catch (error) {
      const failure = lastingFailureOf(error);
      if (!failure) throw error;
      if (!isMoot(entry, error)) return giveUp(entry, failure);
    }
    await entries.change((all) => remove(all, entry.number));
    this.failures = 0;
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
