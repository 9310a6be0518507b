import type { Message, MessageFrameType } from '@porchlight/contract';
import type { Needs } from '../services';
import { formatCursor, type Cursor } from './cursor';

/** Tells the phones and the other modules of committed changes, and knows how far it has got. */
export class Broadcaster {
  private latestMessageTime = 0;

  constructor(
    private readonly needs: Needs<'clock' | 'conversationDirectory' | 'events' | 'hub'>,
    private reached: Cursor,
  ) {}

  get cursor(): Cursor {
    return this.reached;
  }

  /** Later than the last message in any conversation, so Home keeps its order if the clock slips. */
  nextMessageTime(): number {
    return Math.max(this.needs.clock.now(), this.latestMessageTime + 1);
  }

  advanceTo(number: number): void {
    this.reached = { epoch: this.reached.epoch, number };
  }

  announce(type: MessageFrameType, message: Message): void {
    const { conversationDirectory, events, hub } = this.needs;
    this.advanceTo(message.version);
    if (type === 'message.created') {
      this.latestMessageTime = Math.max(this.latestMessageTime, Date.parse(message.createdAt));
    }
    const audience = conversationDirectory.audienceOf(message.conversationId);
    hub.sendTo(audience, { type, cursor: formatCursor(this.reached), message });
    void events.emit('messageChanged', { type, message });
  }
}
