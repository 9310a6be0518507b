import { randomUUID } from 'node:crypto';
import { SECOND, type CallCloseReason } from '@porchlight/contract';
import type { RelayEvent } from '../../relay/relay';
import type { Needs } from '../../services';
import type { Announcer } from './Announcer';
import type { Seat, SeatRequest, Seats } from './Seats';

/** The relay notices a dead connection within 30 s, so its member is gone within 45 s. */
export const SEAT_HELD_FOR = 13 * SECOND;

/** Gives out seats and takes them back, and keeps each one's connection to the relay. */
export class Usher {
  constructor(
    private readonly needs: Needs<'clock' | 'hub' | 'relay'>,
    private readonly seats: Seats,
    private readonly announcer: Announcer,
  ) {
    needs.relay.listen((event) => this.follow(event));
  }

  admit(request: SeatRequest): void {
    const { userId, conversationId, role } = request;
    const earlier = this.seats.of(userId, role);
    const kept = earlier?.conversationId === conversationId ? earlier : undefined;
    if (kept) this.hangUp(kept, 'moved');
    else if (earlier) this.dismiss(earlier, 'moved');

    const relayId = randomUUID();
    const place = kept ?? { hasConnected: false, cancelExpiry: null };
    const seat: Seat = Object.assign(place, request, { relayId, speaking: false });
    this.seats.put(seat);
    this.hold(seat);
    this.needs.relay.send({ type: 'open', connectionId: relayId, callId: conversationId, role });
    this.dismissStrandedWatchers();
  }

  answer({ relayId }: Seat, sdp: string): void {
    if (relayId) this.needs.relay.send({ type: 'answer', connectionId: relayId, sdp });
  }

  dismiss(seat: Seat, reason: CallCloseReason): void {
    if (!this.seats.delete(seat)) return;
    seat.cancelExpiry?.();
    this.hangUp(seat, reason);
    this.dismissStrandedWatchers();
    this.announcer.announce(seat.conversationId);
  }

  private dismissStrandedWatchers(): void {
    for (const seat of this.seats.all()) {
      if (seat.role === 'watch' && !this.seats.canWatch(seat)) this.dismiss(seat, 'sharing_ended');
    }
  }

  private follow(event: RelayEvent): void {
    const seat = this.seats.all().find(({ relayId }) => relayId === event.connectionId);
    if (!seat) return;
    switch (event.type) {
      case 'offer':
        return this.offer(seat, event.sdp);
      case 'connected':
        return this.confirm(seat);
      case 'speaking':
        return this.setSpeaking(seat, event.speaking);
      case 'lost':
        this.hangUp(seat, 'lost');
        return this.hold(seat);
    }
  }

  private offer({ sessionId, connectionId }: Seat, sdp: string): void {
    this.needs.hub.sendToSessions([sessionId], { type: 'call.offer', connectionId, sdp });
  }

  private confirm(seat: Seat): void {
    seat.cancelExpiry?.();
    seat.cancelExpiry = null;
    seat.hasConnected = true;
    this.announcer.announce(seat.conversationId);
  }

  /** Trying again does not restart the wait, or a phone that cannot get through would stay forever. */
  private hold(seat: Seat): void {
    seat.cancelExpiry ??= this.needs.clock.after(SEAT_HELD_FOR, () => this.dismiss(seat, 'lost'));
  }

  private hangUp(seat: Seat, reason: CallCloseReason): void {
    const { sessionId, connectionId, relayId } = seat;
    if (relayId) this.needs.relay.send({ type: 'close', connectionId: relayId });
    seat.relayId = null;
    this.needs.hub.sendToSessions([sessionId], { type: 'call.closed', connectionId, reason });
    this.setSpeaking(seat, false);
  }

  private setSpeaking(seat: Seat, speaking: boolean): void {
    if (seat.speaking === speaking) return;
    seat.speaking = speaking;
    this.announcer.announceSpeakers(seat.conversationId);
  }
}
