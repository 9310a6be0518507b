import type { Message, MessageFrameType } from '@porchlight/contract';
import { inTransaction } from '../db/database';
import { isDatabaseUnreachable } from '../db/errors';
import type { Needs } from '../services';
import { formatCursor, type Cursor } from './cursor';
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
  private queue: Promise<unknown> = Promise.resolve();
  private waitingBatch: Batch | null = null;
  /** A write lost its connection, perhaps during the commit: it may be stored but unannounced. */
  private isInDoubt = false;

  constructor(
    private readonly needs: Needs<
      'clock' | 'conversationDirectory' | 'database' | 'events' | 'hub' | 'memberDirectory'
    >,
    private announced: Cursor,
  ) {}

  /** Every change after this cursor is still to be broadcast. */
  get cursor(): string {
    return formatCursor(this.announced);
  }

  /** Runs `work` alone, in a transaction. Nothing that it reads changes until it is done. */
  transact<Result>(work: (write: Write) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      if (this.isInDoubt) await this.recover();
      const { write, result } = await inTransaction(this.needs.database, async (transaction) => {
        const write = new Write(transaction, this.needs.clock, this.announce);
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
    await this.queue;
  }

  private startBatch(): Batch {
    const drafts: Draft[] = [];
    const results = this.enqueue(async () => {
      this.waitingBatch = null;
      if (this.isInDoubt) await this.recover();
      const messages = await insertMessages(this.needs.database, drafts, this.needs.clock.now());
      for (const message of messages) if (message) this.announce('message.created', message);
      return messages;
    });
    return { drafts, results };
  }

  private enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(job);
    this.queue = result.catch((error: unknown) => {
      if (isDatabaseUnreachable(error)) this.isInDoubt = true;
    });
    return result;
  }

  /** Brings memory and the phones back in step with whatever the database holds. */
  private async recover(): Promise<void> {
    const { conversationDirectory, hub, memberDirectory } = this.needs;
    await Promise.all([conversationDirectory.load(), memberDirectory.load()]);
    hub.sendToAll({ type: 'catch-up' });
    this.isInDoubt = false;
  }

  private readonly announce = (type: MessageFrameType, message: Message): void => {
    const { conversationDirectory, events, hub } = this.needs;
    this.announced = { epoch: this.announced.epoch, number: message.version };
    const audience = conversationDirectory.audienceOf(message.conversationId);
    hub.sendTo(audience, { type, cursor: this.cursor, message });
    void events.emit('messageChanged', { type, message });
  };
}
