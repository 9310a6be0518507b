import { randomBytes } from 'node:crypto';
import { DAY, RESET_CODE_LENGTH, toTime } from '@porchlight/contract';
import { and, eq, gt, not } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { resetLinks, users } from '../../db/schema/users';
import { hashToken } from '../sessions/secrets';

const RESET_LIFETIME = DAY;

/** Only the command line calls this. A route for it would let any host into a friend's DMs. */
export async function issueResetCode(
  queries: Queries,
  userId: string,
  now: number,
): Promise<string> {
  const code = randomBytes(RESET_CODE_LENGTH / 2).toString('hex');
  const link = { codeHash: hashToken(code), expiresAt: toTime(now + RESET_LIFETIME) };
  await queries
    .insert(resetLinks)
    .values({ userId, ...link })
    .onConflictDoUpdate({ target: resetLinks.userId, set: link });
  return code;
}

/** The id of the member whose password this code may set, while it works. */
export async function findResetOwnerId(
  queries: Queries,
  code: string,
  now: number,
): Promise<string | null> {
  const isThisLink = eq(resetLinks.codeHash, hashToken(code));
  const [owner] = await queries
    .select({ id: users.id })
    .from(resetLinks)
    .innerJoin(users, eq(users.id, resetLinks.userId))
    .where(and(isThisLink, gt(resetLinks.expiresAt, toTime(now)), not(users.removed)));
  return owner?.id ?? null;
}
