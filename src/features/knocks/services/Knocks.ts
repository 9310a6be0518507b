import {
  knockTimeLeft,
  SECOND,
  type Cancel,
  type Knock,
  type KnockAnswer,
  type KnockList,
} from '@porchlight/contract';
import { createStore } from 'zustand';
import type { Client, Service } from '../../../shared/services';
import { createServiceContext } from '../../../shared/utils/createServiceContext';
import {
  aged,
  awaitsConfirmation,
  EMPTY_BOOK,
  withChange,
  withKnock,
  without,
  withReply,
  type KnockBook,
} from './knockBook';

const STORAGE_KEY = 'knocks';
/** A phone gives a notification's button about half a minute to do its work. */
const CONFIRMATION_TIMEOUT = 20 * SECOND;

/** The member's knocks, sent and received. It needs no screen, so a notification can answer one. */
export class Knocks implements Service {
  readonly store = createStore<KnockBook>(() => EMPTY_BOOK);
  private readonly expiries = new Map<string, Cancel>();
  private subscriptions: Cancel[] = [];
  private saving = Promise.resolve();
  private isStarted = false;

  constructor(private readonly client: Client) {}

  private get book(): KnockBook {
    return this.store.getState();
  }

  async start(): Promise<void> {
    const { device, socket } = this.client;
    const saved = await device.storage.read(STORAGE_KEY);
    if (saved !== null) this.store.setState(JSON.parse(saved) as KnockBook);
    this.isStarted = true;
    this.age();
    this.subscriptions = [
      device.lifecycle.onChange(() => this.age()),
      socket.on('ready', () => void this.catchUp()),
      socket.on('catch-up', () => void this.catchUp()),
      socket.on('knock', ({ knock, now }) => this.receive(knock, now)),
    ];
  }

  stop(): Promise<void> {
    this.isStarted = false;
    for (const cancel of [...this.subscriptions, ...this.expiries.values()]) cancel();
    return this.saving;
  }

  async send(id: string, toId: string): Promise<Knock> {
    const knock = await this.client.api.post<Knock>('/knocks', { id, toId });
    // Its frame is usually here first, and that has the server's time.
    if (!this.book.knocks.some((known) => known.id === knock.id)) this.receive(knock, knock.sentAt);
    return knock;
  }

  /**
   * Resolves true once the server has dealt with the reply, or false if that takes too long.
   * The reply stays on the phone until then, and goes out with each new connection.
   */
  async reply(id: string, reply: KnockAnswer): Promise<boolean> {
    this.keep(withReply(this.book, { id, reply }));
    const confirmation = this.confirmationOf(id);
    this.sendReplies();
    await this.saving;
    return confirmation;
  }

  dismiss(id: string): void {
    this.keep(withChange(this.book, id, { isDismissed: true }));
  }

  private confirmationOf(id: string): Promise<boolean> {
    return new Promise((resolve) => {
      const finish = (): void => {
        stopWaiting();
        stopWatching();
        resolve(!awaitsConfirmation(this.book, id));
      };
      const stopWaiting = this.client.device.clock.after(CONFIRMATION_TIMEOUT, finish);
      const stopWatching = this.store.subscribe((book) => {
        if (!awaitsConfirmation(book, id)) finish();
      });
    });
  }

  private sendReplies(): void {
    for (const reply of this.book.replies)
      this.client.socket.send({ type: 'knock.reply', ...reply });
  }

  private async catchUp(): Promise<void> {
    this.sendReplies();
    const knownIds = [...this.book.knocks, ...this.book.replies].map(({ id }) => id);
    // Open knocks come on the socket anyway, and the next connection asks again for the rest.
    const list = await this.client.api.get<KnockList>('/knocks').catch(() => null);
    if (!list || !this.isStarted) return;
    for (const knock of list.knocks) this.receive(knock, list.now);
    const goneIds = knownIds.filter((id) => !list.knocks.some((knock) => knock.id === id));
    this.keep(without(this.book, goneIds));
  }

  private receive(knock: Knock, serverTime: string): void {
    const timeLeft = knockTimeLeft(knock, Date.parse(serverTime));
    this.keep(withKnock(this.book, knock, timeLeft, this.client.device.clock.now()));
    this.expireAfter(timeLeft, knock.id);
  }

  /** Timers stand still in the background, so they are set afresh from the clock. */
  private age(): void {
    const now = this.client.device.clock.now();
    this.keep(aged(this.book, now));
    for (const { id, expiresAt } of this.book.knocks) this.expireAfter(expiresAt - now, id);
  }

  private expireAfter(timeLeft: number, id: string): void {
    this.expiries.get(id)?.();
    const expire = (): void => this.keep(withChange(this.book, id, { isExpired: true }));
    if (timeLeft > 0) this.expiries.set(id, this.client.device.clock.after(timeLeft, expire));
  }

  private keep(book: KnockBook): void {
    const text = JSON.stringify(book);
    if (!this.isStarted || text === JSON.stringify(this.book)) return;
    this.store.setState(book);
    // On a full phone knocks still work from memory, and the next change saves everything.
    this.saving = this.client.device.storage.write(STORAGE_KEY, text).catch(() => undefined);
  }
}

export const [KnocksProvider, useKnocks] = createServiceContext<Knocks>('Knocks');
