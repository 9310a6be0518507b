import type { Knock, Message, MessageFrameType } from '@porchlight/contract';
import { logFailure, type Logger } from './config/logger';
import type { ConversationRecord } from './modules/conversations/ConversationDirectory';
import type { Connection } from './realtime/Connection';

/** What one module tells the others. A change is told of after it is committed. */
export interface EventMap {
  /** A module loads its state and starts its timers here, before the first request. */
  starting: undefined;
  /** A module stops its timers and finishes its work here, while the database is still open. */
  stopping: undefined;
  messageChanged: { type: MessageFrameType; message: Message };
  /** The closer is null when the poll's time ran out. */
  pollClosed: { message: Message; closerId: string | null };
  conversationRead: { userId: string; conversationId: string; lastReadAt: string };
  conversationChanged: ConversationRecord;
  /** No row refers to these stored files any more. */
  filesReleased: { storageKeys: string[] };
  sessionEnded: { userId: string; sessionId: string };
  /** The member was removed, or deleted their account. */
  memberLeft: { userId: string };
  /** Someone is the first in a call. A call that resumes after a restart does not count. */
  callStarted: { conversationId: string; userId: string };
  /** The member joined a call, moved to another, or left: then the conversation is null. */
  memberCallChanged: { userId: string; conversationId: string | null };
  knockSent: Knock;
  knockAnswered: Knock;
  socketOpened: Connection;
  socketClosed: Connection;
}

type Listener<Name extends keyof EventMap> = (event: EventMap[Name]) => void | Promise<void>;

export class Events {
  private readonly listeners: { [Name in keyof EventMap]?: Listener<Name>[] } = {};

  constructor(private readonly logger: Logger) {}

  on<Name extends keyof EventMap>(name: Name, listener: Listener<Name>): void {
    const listeners: Listener<Name>[] = (this.listeners[name] ??= []);
    listeners.push(listener);
  }

  /** Starts every listener at once. It never rejects: the change has happened whatever they do. */
  async emit<Name extends keyof EventMap>(name: Name, event: EventMap[Name]): Promise<void> {
    const listeners: Listener<Name>[] = this.listeners[name] ?? [];
    await Promise.all(
      listeners.map(async (listener) => {
        try {
          await listener(event);
        } catch (error) {
          logFailure(this.logger, `Handling ${name}`, error);
        }
      }),
    );
  }
}
