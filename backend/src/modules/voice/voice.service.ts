import {
  CALL_FULL_MESSAGE,
  isReadOnly,
  type CallCloseReason,
  type CallToken,
  type FrameOfType,
  type VoicePhoneFrame,
  type VoiceSession,
} from '@porchlight/contract';
import { Refusal } from '../../errors';
import type { Connection } from '../../realtime/Connection';
import type { Needs } from '../../services';
import { requireWritable } from '../conversations/requireWritable';
import type { Viewer } from '../sessions/sessions.service';
import { Announcer } from './Announcer';
import { CallTokens } from './CallTokens';
import { Seats, type Seat, type SeatRequest } from './Seats';
import { Usher } from './Usher';

type Frame<Type extends VoicePhoneFrame['type']> = FrameOfType<VoicePhoneFrame, Type>;

export class VoiceService {
  private readonly seats = new Seats();
  private readonly tokens: CallTokens;
  private readonly announcer: Announcer;
  private readonly usher: Usher;

  constructor(
    private readonly needs: Needs<
      'clock' | 'conversationDirectory' | 'dms' | 'events' | 'hub' | 'relay' | 'writer'
    >,
  ) {
    this.tokens = new CallTokens(needs.clock);
    this.announcer = new Announcer(needs, this.seats);
    this.usher = new Usher(needs, this.seats, this.announcer);
    this.handleFrames();
    this.handleEvents();
  }

  /** The call that a member is in. Check who may see the conversation before passing it on. */
  conversationOf(userId: string): string | null {
    return this.announcer.conversationOf(userId);
  }

  list({ userId }: Viewer): VoiceSession[] {
    const { conversationDirectory } = this.needs;
    return this.announcer
      .allSessions()
      .filter(({ conversationId }) => conversationDirectory.audienceOf(conversationId)(userId));
  }

  async issueToken({ userId, sessionId }: Viewer, conversationId: string): Promise<CallToken> {
    const { conversationDirectory, dms, writer } = this.needs;
    const conversation = conversationDirectory.seenBy(userId, conversationId);
    requireWritable(conversation);
    if (!this.seats.hasRoomFor(userId, conversationId)) {
      throw new Refusal('call_full', CALL_FULL_MESSAGE);
    }
    // The others cannot join a call in an empty DM that they have yet to see.
    if (conversation.hiddenFromIds.length > 0) {
      await writer.transact((write) => dms.reveal(write, conversationId));
    }
    return this.tokens.issue(sessionId, conversationId);
  }

  private handleFrames(): void {
    const { hub } = this.needs;
    hub.onFrame('call.connect', (frame, socket) => {
      const reason = this.connect(frame, socket);
      if (reason) socket.send({ type: 'call.closed', connectionId: frame.connectionId, reason });
    });
    hub.onFrame('call.answer', (frame, socket) => {
      const seat = this.seatOf(frame, socket);
      if (seat) this.usher.answer(seat, frame.sdp);
    });
    hub.onFrame('call.state', (frame, socket) => this.updateState(frame, socket));
    hub.onFrame('call.leave', (frame, socket) => {
      const seat = this.seatOf(frame, socket);
      if (seat) this.usher.dismiss(seat, 'ended');
    });
  }

  private handleEvents(): void {
    const { events, relay } = this.needs;
    events.on('sessionEnded', ({ sessionId }) => this.end((seat) => seat.sessionId === sessionId));
    events.on('memberLeft', ({ userId }) => this.end((seat) => seat.userId === userId));
    events.on('conversationChanged', () => this.end((seat) => !this.isOpenTo(seat)));
    events.on('stopping', () => {
      for (const seat of this.seats.all()) seat.cancelExpiry?.();
      return relay.stop();
    });
  }

  /** Gives the reason if it refuses. */
  private connect(frame: Frame<'call.connect'>, socket: Connection): CallCloseReason | null {
    const { userId, sessionId } = socket;
    const { connectionId, role, muted, resuming } = frame;
    const conversationId = this.tokens.redeem(frame.token, sessionId);
    if (!conversationId) return 'lost';

    const request = { userId, sessionId, conversationId, connectionId, role, muted, resuming };
    const reason = this.isOpenTo(request) ? this.seats.reasonToRefuse(request) : 'ended';
    if (!reason) this.usher.admit(request);
    return reason;
  }

  private updateState(frame: Frame<'call.state'>, socket: Connection): void {
    const seat = this.seatOf(frame, socket);
    if (!seat?.relayId) {
      socket.send({ type: 'call.closed', connectionId: frame.connectionId, reason: 'lost' });
      return;
    }
    seat.muted = frame.muted;
    this.announcer.announce(seat.conversationId);
    // The sender has just joined or come back, perhaps in the middle of someone's sentence.
    this.announcer.announceSpeakers(seat.conversationId);
  }

  private seatOf({ connectionId }: VoicePhoneFrame, { sessionId }: Connection): Seat | undefined {
    return this.seats
      .all()
      .find((seat) => seat.sessionId === sessionId && seat.connectionId === connectionId);
  }

  private isOpenTo({ userId, conversationId }: SeatRequest): boolean {
    return this.needs.conversationDirectory
      .allSeenBy(userId)
      .some((conversation) => conversation.id === conversationId && !isReadOnly(conversation));
  }

  private end(matches: (seat: Seat) => boolean): void {
    for (const seat of this.seats.all().filter(matches)) this.usher.dismiss(seat, 'ended');
  }
}
