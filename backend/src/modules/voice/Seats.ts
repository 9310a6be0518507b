import {
  CALL_CAPACITY,
  type CallCloseReason,
  type CallRole,
  type Cancel,
} from '@porchlight/contract';

/** What a client asks for when it connects. */
export interface SeatRequest {
  userId: string;
  sessionId: string;
  conversationId: string;
  connectionId: string;
  role: CallRole;
  muted: boolean;
  resuming: boolean;
}

/** A member's place in a call. It outlasts the connections that come and go as networks change. */
export interface Seat extends SeatRequest {
  /** Nobody learns of a seat before this, so a join that fails leaves no trace. */
  hasConnected: boolean;
  /** The relay's name for the current connection. Null once that is lost. */
  relayId: string | null;
  speaking: boolean;
  /** Set while the seat has no working connection, and so is due to be given up. */
  cancelExpiry: Cancel | null;
}

function keyOf({ userId, role }: Pick<Seat, 'userId' | 'role'>): string {
  return `${userId} ${role}`;
}

/** Every call's seats, and the rules for who gets one. A member has at most one for each role. */
export class Seats {
  private readonly seats = new Map<string, Seat>();
  /** Outlives the seat, so that a phone that was moved while offline cannot come back by itself. */
  private readonly lastSessionIds = new Map<string, string>();

  all(): Seat[] {
    return [...this.seats.values()];
  }

  in(conversationId: string): Seat[] {
    return this.all().filter((seat) => seat.conversationId === conversationId);
  }

  of(userId: string, role: CallRole): Seat | undefined {
    return this.seats.get(keyOf({ userId, role }));
  }

  /** Replaces the seat that the member had for this role. */
  put(seat: Seat): void {
    this.seats.set(keyOf(seat), seat);
    this.lastSessionIds.set(keyOf(seat), seat.sessionId);
  }

  delete(seat: Seat): boolean {
    return this.seats.delete(keyOf(seat));
  }

  hasRoomFor(userId: string, conversationId: string): boolean {
    const userIds = this.in(conversationId).map((seat) => seat.userId);
    return new Set([...userIds, userId]).size <= CALL_CAPACITY;
  }

  /** Watchers must be in the call, so that a sharer knows who can see their screen. */
  canWatch({ userId, sessionId, conversationId }: SeatRequest): boolean {
    const voice = this.of(userId, 'voice');
    const isInCall = voice?.sessionId === sessionId && voice.conversationId === conversationId;
    return isInCall && voice.hasConnected && this.sharerIn(conversationId) !== undefined;
  }

  reasonToRefuse(request: SeatRequest): CallCloseReason | null {
    const { userId, sessionId, conversationId, role, resuming } = request;
    const lastSessionId = this.lastSessionIds.get(keyOf(request)) ?? sessionId;
    const sharerId = this.sharerIn(conversationId) ?? userId;
    if (resuming && lastSessionId !== sessionId) return 'moved';
    if (role === 'share' && sharerId !== userId) return 'screen_taken';
    if (role === 'watch' && !this.canWatch(request)) return 'sharing_ended';
    return this.hasRoomFor(userId, conversationId) ? null : 'full';
  }

  private sharerIn(conversationId: string): string | undefined {
    return this.in(conversationId).find((seat) => seat.role === 'share')?.userId;
  }
}
