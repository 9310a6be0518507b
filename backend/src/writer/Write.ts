import type { Message, MessageFrameType } from '@porchlight/contract';
import { eq, sql } from 'drizzle-orm';
import { onlyRow, type Queries } from '../db/database';
import { messages } from '../db/schema/messages';
import { serverState } from '../db/schema/server';
import { Refusal } from '../errors';
import { findMessage } from '../modules/messages/loadMessages';
import type { Broadcaster } from './Broadcaster';
import { insertMessages, type Draft } from './insertMessages';

/** One turn at the writer: a transaction, and what to tell everyone once it has committed. */
export class Write {
  private readonly effects: (() => void)[] = [];

  constructor(
    readonly transaction: Queries,
    private readonly broadcaster: Broadcaster,
  ) {}

  /** Effects run in the order given, before the next write starts, and not after a rollback. */
  afterCommit(effect: () => void): void {
    this.effects.push(effect);
  }

  /** `addParts` stores the message's attachments or poll, once its row exists. */
  async createMessage(draft: Draft, addParts?: (bare: Message) => Promise<void>): Promise<Message> {
    const [bare] = await insertMessages(
      this.transaction,
      [draft],
      this.broadcaster.nextMessageTime(),
    );
    if (!bare) throw new Refusal('unauthorized', 'Your account no longer exists.');
    await addParts?.(bare);
    return this.publish('message.created', draft.id);
  }

  /** Gives a message that has been changed in this transaction its next version. */
  async messageChanged(type: MessageFrameType, messageId: string): Promise<Message> {
    const version = await this.takeNumbers(1);
    await this.transaction.update(messages).set({ version }).where(eq(messages.id, messageId));
    return this.publish(type, messageId);
  }

  /** Answers with the first of `count` new numbers. */
  async takeNumbers(count: number): Promise<number> {
    const rows = await this.transaction
      .update(serverState)
      .set({ lastNumber: sql`${serverState.lastNumber} + ${count}` })
      .returning({ lastNumber: serverState.lastNumber });
    const { lastNumber } = onlyRow(rows);
    this.afterCommit(() => this.broadcaster.advanceTo(lastNumber));
    return lastNumber - count + 1;
  }

  runEffects(): void {
    for (const effect of this.effects) effect();
  }

  private async publish(type: MessageFrameType, messageId: string): Promise<Message> {
    const message = await findMessage(this.transaction, messageId);
    if (!message) throw new Error('A message that was just written is missing.');
    this.afterCommit(() => this.broadcaster.announce(type, message));
    return message;
  }
}
