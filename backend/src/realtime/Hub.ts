import {
  CLOSE_CODES,
  type FrameOfType,
  type PhoneFrame,
  type ServerFrame,
} from '@porchlight/contract';
import type { Events } from '../events';
import { serialize, type Connection } from './Connection';

type FrameHandler<Frame> = (frame: Frame, connection: Connection) => void | Promise<void>;

/** The open sockets: modules send frames through it, and ask it for the frames that phones send. */
export class Hub {
  private readonly open = new Set<Connection>();
  private readonly handlers = new Map<PhoneFrame['type'], FrameHandler<PhoneFrame>>();

  constructor(private readonly events: Events) {
    events.on('sessionEnded', ({ sessionId }) =>
      this.close((connection) => connection.sessionId === sessionId, CLOSE_CODES.unauthorized),
    );
  }

  get connections(): ReadonlySet<Connection> {
    return this.open;
  }

  add(connection: Connection): void {
    this.open.add(connection);
    void this.events.emit('socketOpened', connection);
  }

  remove(connection: Connection): void {
    if (this.open.delete(connection)) void this.events.emit('socketClosed', connection);
  }

  close(matches: (connection: Connection) => boolean, code: number): void {
    for (const connection of this.open) {
      if (!matches(connection)) continue;
      connection.close(code);
      this.remove(connection);
    }
  }

  sendTo(isRecipient: (userId: string) => boolean, frame: ServerFrame): void {
    const serialized = serialize(frame);
    for (const connection of this.open) {
      if (isRecipient(connection.userId)) connection.sendSerialized(serialized);
    }
  }

  sendToAll(frame: ServerFrame): void {
    this.sendTo(() => true, frame);
  }

  sendToMember(memberId: string, frame: ServerFrame): void {
    this.sendTo((userId) => userId === memberId, frame);
  }

  sendToSessions(sessionIds: string[], frame: ServerFrame): void {
    const serialized = serialize(frame);
    for (const connection of this.open) {
      if (sessionIds.includes(connection.sessionId)) connection.sendSerialized(serialized);
    }
  }

  /** Each type has one handler. A socket's next frame waits until its last one is handled. */
  onFrame<Type extends PhoneFrame['type']>(
    type: Type,
    handler: FrameHandler<FrameOfType<PhoneFrame, Type>>,
  ): void {
    this.handlers.set(type, handler as FrameHandler<PhoneFrame>);
  }

  async receive(frame: PhoneFrame, connection: Connection): Promise<void> {
    if (this.open.has(connection)) await this.handlers.get(frame.type)?.(frame, connection);
  }
}
