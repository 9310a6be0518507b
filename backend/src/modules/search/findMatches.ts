import { and, desc, lt, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { messages } from '../../db/schema/messages';
import { containsEvery, hasPiecesOf } from './matching';

/**
 * A word that cannot fill a page from this many messages is rare enough that, among a million,
 * the index lists about as many again.
 */
export const NEWEST_TO_READ = 5000;

/** Reading this many stretches more takes about as long as fetching all that the index lists. */
const STRETCHES_WORTH_READING = 5;

interface Wanted {
  scope: SQL | undefined;
  words: string[];
  count: number;
}

type Found = Promise<{ id: string }[]>;

function readNewest(queries: Queries, { scope, words, count }: Wanted): Found {
  const newest = queries
    .select({ id: messages.id, seq: messages.seq, searchText: messages.searchText })
    .from(messages)
    .where(scope)
    .orderBy(desc(messages.seq))
    .limit(NEWEST_TO_READ)
    .as('newest');
  return queries
    .select({ id: newest.id })
    .from(newest)
    .where(containsEvery(newest.searchText, words))
    .orderBy(desc(newest.seq))
    .limit(count);
}

/** Where `readNewest` stopped. Undefined if it came to the end of the scope. */
async function lastSeqRead(queries: Queries, { scope }: Wanted): Promise<number | undefined> {
  const [last] = await queries
    .select({ seq: messages.seq })
    .from(messages)
    .where(scope)
    .orderBy(desc(messages.seq))
    .offset(NEWEST_TO_READ - 1)
    .limit(1);
  return last?.seq;
}

function askIndex(queries: Queries, { scope, words, count }: Wanted): Found {
  // With a plain `seq`, PostgreSQL may walk the whole history in order, hoping to stop early.
  const newestFirst = desc(sql`${messages.seq} + 0`);
  return queries
    .select({ id: messages.id })
    .from(messages)
    .where(and(scope, hasPiecesOf(words), containsEvery(messages.searchText, words)))
    .orderBy(newestFirst)
    .limit(count);
}

/**
 * The newest matches. The index knows no order, so it is slow for a common word, and reading is
 * slow for a rare one. PostgreSQL cannot tell which a word is, so this reads a stretch first,
 * and reads on while matches come often enough to fill the page soon.
 */
export async function findMatches(queries: Queries, wanted: Wanted): Found {
  const recent = await readNewest(queries, wanted);
  const count = wanted.count - recent.length;
  const lastSeq = count > 0 ? await lastSeqRead(queries, wanted) : undefined;
  if (lastSeq === undefined) return recent;
  const scope = and(wanted.scope, lt(messages.seq, lastSeq));
  const findRest = recent.length * STRETCHES_WORTH_READING >= count ? findMatches : askIndex;
  return [...recent, ...(await findRest(queries, { ...wanted, scope, count }))];
}
