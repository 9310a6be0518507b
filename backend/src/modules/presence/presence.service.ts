import { isDeepStrictEqual } from 'node:util';
import {
  NO_STATUS,
  toTime,
  type Cancel,
  type Presence,
  type Status,
  type StatusRequest,
} from '@porchlight/contract';
import { eq } from 'drizzle-orm';
import { statuses } from '../../db/schema/presence';
import type { Needs } from '../../services';
import type { Viewer } from '../sessions/sessions.service';
import { judgePresence, type Signs } from './presenceRule';
import { Sightings } from './Sightings';

function withoutRoom(presence: Presence): Presence {
  return { ...presence, inVoiceRoomId: null };
}

/** A heartbeat moves only `lastSeenAt`, which is no news. */
function isNews(presence: Presence, before: Presence | undefined): boolean {
  return !isDeepStrictEqual({ ...before, lastSeenAt: presence.lastSeenAt }, presence);
}

/** Only heartbeats and calls count. A socket may be open with the app in the background. */
export class PresenceService {
  private readonly sightings: Sightings;
  private readonly statuses = new Map<string, Status>();
  private readonly announced = new Map<string, Presence>();
  private readonly timers = new Map<string, Cancel>();

  constructor(
    private readonly needs: Needs<
      | 'clock'
      | 'conversationDirectory'
      | 'database'
      | 'events'
      | 'hub'
      | 'logger'
      | 'memberDirectory'
      | 'voice'
      | 'writer'
    >,
  ) {
    const { events, hub } = needs;
    this.sightings = new Sightings(needs);
    hub.onFrame('heartbeat', (_frame, { userId }) => this.see(userId));
    events.on('memberCallChanged', ({ userId }) => this.see(userId));
    events.on('memberLeft', ({ userId }) => this.forget(userId));
    events.on('starting', () => this.start());
    events.on('stopping', () => this.stop());
  }

  list(viewer: Viewer): Presence[] {
    return this.memberIds()
      .map((userId) => this.describe(userId))
      .map((presence) =>
        this.insidersOf(presence)(viewer.userId) ? presence : withoutRoom(presence),
      );
  }

  async setStatus({ userId }: Viewer, request: StatusRequest): Promise<Presence> {
    const { clock, writer } = this.needs;
    await writer.transact(async (write) => {
      const status = { ...request, updatedAt: toTime(clock.now()) };
      await write.transaction
        .insert(statuses)
        .values({ userId, ...status })
        .onConflictDoUpdate({ target: statuses.userId, set: status });
      write.afterCommit(() => {
        this.statuses.set(userId, status);
        this.review(userId);
      });
    });
    return this.describe(userId);
  }

  private async start(): Promise<void> {
    await this.sightings.load();
    const rows = await this.needs.database.select().from(statuses);
    for (const { userId, ...status } of rows) this.statuses.set(userId, status);
    for (const userId of this.memberIds()) this.review(userId);
  }

  private stop(): Promise<void> {
    for (const cancel of this.timers.values()) cancel();
    // Their calls end with the server, and a locked phone has sent no heartbeat meanwhile.
    const callers = [...this.announced.values()].filter(({ inVoice }) => inVoice);
    for (const { userId } of callers) this.sightings.note(userId);
    return this.sightings.save();
  }

  private async forget(userId: string): Promise<void> {
    this.timers.get(userId)?.();
    for (const known of [this.timers, this.statuses, this.announced]) known.delete(userId);
    await this.sightings.forget(userId);
    await this.needs.database.delete(statuses).where(eq(statuses.userId, userId));
  }

  private see(userId: string): void {
    this.sightings.note(userId);
    this.review(userId);
  }

  /** Tells of any change, and comes back when time alone would make the next one. */
  private review(userId: string): void {
    const { clock, memberDirectory } = this.needs;
    if (!memberDirectory.isCurrent(userId)) return;
    const { changesIn } = judgePresence(this.signsOf(userId), clock.now());
    this.timers.get(userId)?.();
    if (changesIn !== null) {
      const cancel = clock.after(changesIn, () => this.review(userId));
      this.timers.set(userId, cancel);
    }
    this.announce(this.describe(userId));
  }

  private announce(presence: Presence): void {
    if (!isNews(presence, this.announced.get(presence.userId))) return;
    this.announced.set(presence.userId, presence);
    const { hub } = this.needs;
    const isInsider = this.insidersOf(presence);
    hub.sendTo(isInsider, { type: 'presence', presence });
    hub.sendTo((id) => !isInsider(id), { type: 'presence', presence: withoutRoom(presence) });
  }

  /** Who may know where this member's call is. */
  private insidersOf({ inVoiceRoomId }: Presence): (userId: string) => boolean {
    return inVoiceRoomId ? this.needs.conversationDirectory.audienceOf(inVoiceRoomId) : () => true;
  }

  private describe(userId: string): Presence {
    const { clock, voice } = this.needs;
    const signs = this.signsOf(userId);
    return {
      userId,
      state: judgePresence(signs, clock.now()).state,
      inVoice: signs.isInVoice,
      inVoiceRoomId: voice.conversationOf(userId),
      lastSeenAt: signs.lastSeenAt === null ? null : toTime(signs.lastSeenAt),
      status: this.statusOf(userId),
    };
  }

  private signsOf(userId: string): Signs {
    return {
      lastSeenAt: this.sightings.lastOf(userId),
      isInVoice: this.needs.voice.conversationOf(userId) !== null,
      mode: this.statusOf(userId).mode,
    };
  }

  private statusOf(userId: string): Status {
    return this.statuses.get(userId) ?? NO_STATUS;
  }

  private memberIds(): string[] {
    return this.needs.memberDirectory.all().flatMap(({ id, removed }) => (removed ? [] : [id]));
  }
}
