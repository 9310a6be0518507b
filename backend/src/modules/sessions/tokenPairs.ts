import { HOUR, toTime, type Session } from '@porchlight/contract';
import { and, eq, lt, type SQL } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { sessions, tokenPairs } from '../../db/schema/sessions';
import { createToken, hashToken } from './secrets';

const ACCESS_LIFETIME = HOUR;

export interface TokenPair {
  sessionId: string;
  userId: string;
  generation: number;
  accessExpiresAt: string;
}

export async function issuePair(
  queries: Queries,
  { sessionId, generation }: Pick<TokenPair, 'sessionId' | 'generation'>,
  now: number,
): Promise<Pick<Session, 'accessToken' | 'refreshToken' | 'expiresAt'>> {
  const accessToken = createToken();
  const refreshToken = createToken();
  const expiresAt = toTime(now + ACCESS_LIFETIME);
  await queries.insert(tokenPairs).values({
    sessionId,
    generation,
    accessHash: hashToken(accessToken),
    refreshHash: hashToken(refreshToken),
    accessExpiresAt: expiresAt,
  });
  return { accessToken, refreshToken, expiresAt };
}

/** Inside a transaction, the pair's session cannot end until that transaction does. */
export async function findPair(queries: Queries, where: SQL): Promise<TokenPair | undefined> {
  const { sessionId, generation, accessExpiresAt } = tokenPairs;
  const [pair] = await queries
    .select({ sessionId, generation, accessExpiresAt, userId: sessions.userId })
    .from(tokenPairs)
    .innerJoin(sessions, eq(sessions.id, sessionId))
    .where(where)
    .for('key share', { of: sessions });
  return pair;
}

/**
 * A pair in use has reached its phone, so the refresh tokens before it can stop working. Until
 * then they must work, or a lost answer would sign the phone out.
 */
export async function retireEarlierPairs(
  queries: Queries,
  { sessionId, generation }: TokenPair,
  now: number,
): Promise<void> {
  const earlier = and(eq(tokenPairs.sessionId, sessionId), lt(tokenPairs.generation, generation));
  await queries.update(tokenPairs).set({ refreshHash: null }).where(earlier);
  await queries.delete(tokenPairs).where(and(earlier, lt(tokenPairs.accessExpiresAt, toTime(now))));
}
