import {
  MESSAGE_FRAME_TYPES,
  type Cancel,
  type Changes,
  type Conversation,
  type MessageFrame,
} from '@porchlight/contract';
import { isRefusal, serverQuery, type Client, type Service } from '../../../shared/services';
import { retryDelay } from '../../../shared/utils/retryDelay';
import { conversationsQuery, receiveConversation } from '../../conversations';
import { membersQuery, receiveMember } from '../../members';
import type { History } from './History';

/** Past this many pages of changes, fetching the newest messages afresh is quicker. */
const MAX_CHANGE_PAGES = 10;

/** One go at catching up. Frames wait in it, so that no older answer can overwrite them. */
interface Round {
  waitingFrames: (() => void)[];
  cancelRetry?: Cancel;
}

/** Keeps the cache equal to the server: it catches up on each connection, then follows frames. */
export class Sync implements Service {
  private round: Round | null = null;
  /** The socket carries every change after this cursor. */
  private socketCursor = '';
  private subscriptions: Cancel[] = [];

  constructor(
    private readonly client: Client,
    private readonly history: History,
  ) {}

  get isCaughtUp(): boolean {
    return this.client.socket.isReady && this.round === null;
  }

  start(): void {
    const { client } = this;
    const { socket } = client;
    this.subscriptions = [
      socket.on('ready', ({ cursor }) => {
        this.socketCursor = cursor;
        this.startRound();
      }),
      socket.on('catch-up', () => this.startRound()),
      socket.on('member', ({ member }) => this.whenCaughtUp(() => receiveMember(client, member))),
      socket.on('conversation', ({ conversation }) =>
        this.whenCaughtUp(() => this.onConversation(conversation)),
      ),
      ...MESSAGE_FRAME_TYPES.map((type) => socket.on(type, (frame) => this.onMessage(frame))),
    ];
  }

  stop(): void {
    for (const cancel of this.subscriptions) cancel();
    this.round?.cancelRetry?.();
    this.round = null;
  }

  private onConversation(conversation: Conversation): void {
    receiveConversation(this.client, conversation);
    void this.history.prefetch([conversation.id]);
  }

  private onMessage({ message, cursor }: MessageFrame): void {
    this.socketCursor = cursor;
    this.whenCaughtUp(() => {
      this.history.receive([message]);
      this.client.cache.advanceTo(cursor);
    });
  }

  private whenCaughtUp(applyFrame: () => void): void {
    if (this.round) this.round.waitingFrames.push(applyFrame);
    else applyFrame();
  }

  /** It replaces a round under way, whose waiting frames the new one's answers will cover. */
  private startRound(failures = 0): void {
    const { device, socket } = this.client;
    const round: Round = { waitingFrames: [] };
    this.round?.cancelRetry?.();
    this.round = round;
    this.catchUp(round).catch(() => {
      if (this.round !== round || !socket.isReady) return;
      const retry = (): void => this.startRound(failures + 1);
      round.cancelRetry = device.clock.after(retryDelay(failures + 1), retry);
    });
  }

  private async catchUp(round: Round): Promise<void> {
    const { client } = this;
    const [conversations] = await Promise.all([
      client.cache.refetch(conversationsQuery(client)),
      client.cache.refetch(membersQuery(client)),
      client.cache.refetch(serverQuery(client)),
      this.updateMessages(round),
    ]);
    if (this.round !== round) return;

    this.round = null;
    for (const applyFrame of round.waitingFrames) applyFrame();
    await this.history.prefetch(conversations.map(({ id }) => id));
  }

  private async updateMessages(round: Round): Promise<void> {
    const { socketCursor } = this;
    const isComplete = await this.readChanges(round).catch((error: unknown) => {
      if (isRefusal(error, 'cursor_gone', 'invalid')) return false;
      throw error;
    });
    if (isComplete || this.round !== round) return;
    this.history.reset();
    this.client.cache.advanceTo(socketCursor);
  }

  /** Answers whether it reached the end of the changes. */
  private async readChanges(round: Round): Promise<boolean> {
    const { api, cache } = this.client;
    for (let page = 0; cache.cursor !== null && page < MAX_CHANGE_PAGES; page += 1) {
      const changes = await api.get<Changes>('/changes', { since: cache.cursor });
      if (this.round !== round) break;
      this.history.receive(changes.messages);
      cache.advanceTo(changes.cursor);
      if (!changes.hasMore) return true;
    }
    return false;
  }
}
