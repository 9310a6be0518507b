import { isDeepStrictEqual } from 'node:util';
import { toTime, type VoiceSession } from '@porchlight/contract';
import type { Needs } from '../../services';
import type { ConversationDirectory } from '../conversations/ConversationDirectory';
import type { Seat, Seats } from './Seats';

interface AnnouncerNeeds extends Needs<'clock' | 'events' | 'hub'> {
  conversationDirectory: Pick<ConversationDirectory, 'audienceOf'>;
}

/** The session as it is with these seats. Those who were already there keep their order. */
function describe(before: VoiceSession, seats: Seat[]): VoiceSession {
  const userIds = seats.map((seat) => seat.userId);
  const stayedIds = before.participantIds.filter((id) => userIds.includes(id));
  const participantIds = [...new Set([...stayedIds, ...userIds])];
  const audible = seats.filter((seat) => seat.role === 'voice' && !seat.muted);
  return {
    ...before,
    participantIds,
    mutedIds: participantIds.filter((id) => !audible.some((seat) => seat.userId === id)),
    sharerId: seats.find((seat) => seat.role === 'share')?.userId ?? null,
  };
}

/** Keeps what members and other modules know of calls in step with the seats. */
export class Announcer {
  private readonly sessions = new Map<string, VoiceSession>();
  private readonly conversationIdsByMember = new Map<string, string | null>();

  constructor(
    private readonly needs: AnnouncerNeeds,
    private readonly seats: Seats,
  ) {}

  allSessions(): VoiceSession[] {
    return [...this.sessions.values()];
  }

  conversationOf(userId: string): string | null {
    return this.conversationIdsByMember.get(userId) ?? null;
  }

  announce(conversationId: string): void {
    const { conversationDirectory, events, hub } = this.needs;
    const seats = this.seats.in(conversationId).filter((seat) => seat.hasConnected);
    const before = this.sessions.get(conversationId) ?? this.emptySession(conversationId);
    const session = describe(before, seats);
    if (isDeepStrictEqual(session, before)) return;

    const [first] = seats;
    if (first) this.sessions.set(conversationId, session);
    else this.sessions.delete(conversationId);
    const audience = conversationDirectory.audienceOf(conversationId);
    hub.sendTo(audience, { type: 'voice.session', session });

    for (const userId of [...before.participantIds, ...session.participantIds]) this.locate(userId);
    if (before.participantIds.length === 0 && first && !first.resuming) {
      void events.emit('callStarted', { conversationId, userId: first.userId });
    }
  }

  announceSpeakers(conversationId: string): void {
    const seats = this.seats.in(conversationId).filter((seat) => seat.role === 'voice');
    const speakingIds = seats.filter((seat) => seat.speaking).map((seat) => seat.userId);
    const sessionIds = seats.map((seat) => seat.sessionId);
    const frame = { type: 'voice.speaking', conversationId, speakingIds } as const;
    this.needs.hub.sendToSessions(sessionIds, frame);
  }

  /** Someone who talks in one call and shares in another is counted where they talk. */
  private locate(userId: string): void {
    const seats = [this.seats.of(userId, 'voice'), this.seats.of(userId, 'share')];
    const conversationId = seats.find((seat) => seat?.hasConnected)?.conversationId ?? null;
    if (conversationId === this.conversationOf(userId)) return;
    this.conversationIdsByMember.set(userId, conversationId);
    void this.needs.events.emit('memberCallChanged', { userId, conversationId });
  }

  private emptySession(conversationId: string): VoiceSession {
    const startedAt = toTime(this.needs.clock.now());
    return { conversationId, participantIds: [], mutedIds: [], sharerId: null, startedAt };
  }
}
