import { setImmediate } from 'node:timers/promises';
import { SECOND, TaskQueue, type Cancel, type Message } from '@porchlight/contract';
import { inTransaction, onlyRow } from '../db/database';
import { isDatabaseUnreachable } from '../db/errors';
import { serverState } from '../db/schema/server';
import type { Needs } from '../services';
import { Broadcaster } from './Broadcaster';
import type { Cursor } from './cursor';
import { insertMessages, type Draft } from './insertMessages';
import { Write } from './Write';

interface Batch {
  drafts: Draft[];
  results: Promise<(Message | null)[]>;
}

/**
 * The one queue that every change to a message goes through. A change is numbered, committed and
 * broadcast before the next one starts, so numbers commit in order. That is what lets a phone catch
 * up from a cursor and miss nothing.
 */
export class Writer {
  private readonly broadcaster: Broadcaster;
  private readonly queue = new TaskQueue();
  private waitingBatch: Batch | null = null;
  /** A write lost its connection, perhaps during the commit: it may be stored but unannounced. */
  private isInDoubt = false;
  private cancelRecovery: Cancel | null = null;

  constructor(
    private readonly needs: Needs<
      'clock' | 'conversationDirectory' | 'database' | 'events' | 'hub' | 'memberDirectory'
    >,
    start: Cursor,
  ) {
    this.broadcaster = new Broadcaster(needs, start);
  }

  /** Every change after this cursor is still to be broadcast. */
  get cursor(): Cursor {
    return this.broadcaster.cursor;
  }

  /** Runs `work` alone, in a transaction. Nothing that it reads changes until it is done. */
  transact<Result>(work: (write: Write) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      if (this.isInDoubt) await this.recover();
      const { write, result } = await inTransaction(this.needs.database, async (transaction) => {
        const write = new Write(transaction, this.broadcaster);
        return { write, result: await work(write) };
      });
      write.runEffects();
      return result;
    });
  }

  /**
   * The fast path for plain text: all the sends that are waiting commit together.
   * It answers null if the draft was not stored, as `insertMessages` does.
   */
  async send(draft: Draft): Promise<Message | null> {
    this.waitingBatch ??= this.startBatch();
    const { drafts, results } = this.waitingBatch;
    const place = drafts.push(draft) - 1;
    return (await results)[place] ?? null;
  }

  /** Resolves once the writes that are queued now have ended. */
  async finish(): Promise<void> {
    await this.queue.finish();
    this.cancelRecovery?.();
  }

  private startBatch(): Batch {
    const drafts: Draft[] = [];
    const results = this.enqueue(async () => {
      // Requests that arrived together are still being read. This lets them share the commit.
      await setImmediate();
      this.waitingBatch = null;
      if (this.isInDoubt) await this.recover();
      const { broadcaster, needs } = this;
      const messages = await insertMessages(needs.database, drafts, broadcaster.nextMessageTime());
      for (const message of messages) if (message) broadcaster.announce('message.created', message);
      return messages;
    });
    return { drafts, results };
  }

  private enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.queue.run(() =>
      job().catch((error: unknown) => {
        if (isDatabaseUnreachable(error)) this.fallIntoDoubt();
        throw error;
      }),
    );
  }

  /** Each write recovers first. An empty one makes sure of that, in case nobody else writes. */
  private fallIntoDoubt(): void {
    this.isInDoubt = true;
    this.cancelRecovery?.();
    this.cancelRecovery = this.needs.clock.after(SECOND, () => {
      // If PostgreSQL is still away, this write fails too, and so comes back here.
      this.transact(() => Promise.resolve()).catch(() => undefined);
    });
  }

  /** Brings memory and the phones back in step with whatever the database holds. */
  private async recover(): Promise<void> {
    const { conversationDirectory, database, hub, memberDirectory } = this.needs;
    // Locking the counter waits for the lost write, if PostgreSQL is still working on it.
    const { lastNumber } = onlyRow(await database.select().from(serverState).for('update'));
    await Promise.all([conversationDirectory.load(), memberDirectory.load()]);
    this.broadcaster.advanceTo(lastNumber);
    hub.sendToAll({ type: 'catch-up' });
    this.isInDoubt = false;
  }
}
