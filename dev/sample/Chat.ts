import { type Message, MINUTE, type SendMessageRequest } from '@porchlight/contract';
import type { SettableClock } from '../standIns/settableClock';
import { bodyOf } from '../testing/server';
import type { Name, People } from './people';

interface Extras extends Partial<SendMessageRequest> {
  /** Who reacts with each emoji. */
  reactions?: Record<string, Name[]>;
}

/** One conversation of the sample group, as episodes write in it. */
export class Chat {
  constructor(
    readonly id: string,
    private readonly people: People,
    private readonly clock: SettableClock,
  ) {}

  /** Each message takes a minute. */
  async say(
    sender: Name,
    body: string,
    { reactions = {}, ...more }: Extras = {},
  ): Promise<Message> {
    const message = await this.people[sender].send(this.id, body, more);
    for (const [emoji, names] of Object.entries(reactions)) {
      for (const name of names) await this.people[name].react(message.id, emoji);
    }
    this.clock.set(this.clock.now() + MINUTE);
    return message;
  }

  async edit(sender: Name, message: Message, body: string): Promise<void> {
    await bodyOf(this.people[sender].patch(`/messages/${message.id}`, { body }));
  }

  async delete(sender: Name, message: Message): Promise<void> {
    await bodyOf(this.people[sender].delete(`/messages/${message.id}`));
  }

  async archive(): Promise<void> {
    await bodyOf(this.people.sam.patch(`/conversations/${this.id}`, { archived: true }));
  }
}
