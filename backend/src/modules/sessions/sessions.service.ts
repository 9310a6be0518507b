import { REMOVED_MESSAGE, toTime, type Role, type Session } from '@porchlight/contract';
import { and, eq, ne } from 'drizzle-orm';
import { inTransaction, onlyRow, type Queries } from '../../db/database';
import { sessions, tokenPairs } from '../../db/schema/sessions';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';
import { hashToken } from './secrets';
import { findPair, issuePair, retireEarlierPairs, type TokenPair } from './tokenPairs';

/** Who is asking. Every look-up goes through one. */
export interface Viewer {
  userId: string;
  sessionId: string;
  role: Role;
}

function sessionEnded(): Refusal {
  return new Refusal('unauthorized', 'Your session has ended. Sign in again.');
}

export class SessionsService {
  /** By the hash of the access token. It saves a query on every request. */
  private readonly pairsInUse = new Map<string, TokenPair>();
  /** It also stops a pair that was being read from the database just as its session ended. */
  private readonly endedSessionIds = new Set<string>();

  constructor(
    private readonly needs: Needs<'clock' | 'database' | 'events' | 'memberDirectory' | 'server'>,
  ) {}

  async start(userId: string, queries: Queries): Promise<Session> {
    const now = this.needs.clock.now();
    const session = { userId, createdAt: toTime(now) };
    const { id } = onlyRow(await queries.insert(sessions).values(session).returning());
    const tokens = await issuePair(queries, { sessionId: id, generation: 0 }, now);
    return { serverId: this.needs.server.id, userId, ...tokens };
  }

  async authenticate(accessToken: string): Promise<Viewer> {
    const accessHash = hashToken(accessToken);
    const pair = this.pairsInUse.get(accessHash) ?? (await this.takeIntoUse(accessHash));
    const viewer = this.requireCurrent(pair);
    if (this.hasExpired(pair)) throw new Refusal('unauthorized', 'Your access token has expired.');
    return viewer;
  }

  refresh(refreshToken: string): Promise<Session> {
    const { clock, database, server } = this.needs;
    return inTransaction(database, async (transaction) => {
      const pair = await findPair(transaction, eq(tokenPairs.refreshHash, hashToken(refreshToken)));
      if (!pair) throw sessionEnded();
      const { userId, sessionId } = this.requireCurrent(pair);

      await retireEarlierPairs(transaction, pair, clock.now());
      const next = { sessionId, generation: pair.generation + 1 };
      return { serverId: server.id, userId, ...(await issuePair(transaction, next, clock.now())) };
    });
  }

  async signOut({ userId, sessionId }: Viewer): Promise<void> {
    await this.needs.database.delete(sessions).where(eq(sessions.id, sessionId));
    await this.noteEnded(userId, sessionId);
  }

  /** Once the write commits, signs the member out of every session, or all but one. */
  async endAll(write: Write, userId: string, { except }: { except?: string } = {}): Promise<void> {
    const isOther = except === undefined ? undefined : ne(sessions.id, except);
    const which = and(eq(sessions.userId, userId), isOther);
    for (const { id } of await write.transaction.delete(sessions).where(which).returning()) {
      write.afterCommit(() => void this.noteEnded(userId, id));
    }
  }

  /**
   * The session's member as they are at this moment, or a refusal. A removed member's tokens are
   * kept, only so that their phone can be told what happened.
   */
  requireCurrent({ userId, sessionId }: Omit<Viewer, 'role'>): Viewer {
    const member = this.needs.memberDirectory.find(userId);
    if (member?.removed) throw new Refusal('removed', REMOVED_MESSAGE);
    if (!member || this.endedSessionIds.has(sessionId)) throw sessionEnded();
    return { userId, sessionId, role: member.role };
  }

  private noteEnded(userId: string, sessionId: string): Promise<void> {
    this.endedSessionIds.add(sessionId);
    return this.needs.events.emit('sessionEnded', { userId, sessionId });
  }

  private async takeIntoUse(accessHash: string): Promise<TokenPair> {
    const { clock, database } = this.needs;
    const pair = await findPair(database, eq(tokenPairs.accessHash, accessHash));
    if (!pair) throw sessionEnded();
    await retireEarlierPairs(database, pair, clock.now());

    for (const [hash, known] of this.pairsInUse) {
      if (this.hasExpired(known)) this.pairsInUse.delete(hash);
    }
    this.pairsInUse.set(accessHash, pair);
    return pair;
  }

  private hasExpired(pair: TokenPair): boolean {
    return Date.parse(pair.accessExpiresAt) <= this.needs.clock.now();
  }
}
