import { eq, inArray, like, sql, type SQL } from 'drizzle-orm';
import { onlyRow } from '../../db/database';
import { attachments } from '../../db/schema/attachments';
import { conversations } from '../../db/schema/conversations';
import { messages, reactions } from '../../db/schema/messages';
import { polls, votes } from '../../db/schema/polls';
import { users } from '../../db/schema/users';
import type { Write } from '../../writer/Write';
import { releaseAttachments } from '../attachments/messageAttachments';
import { markLoose } from '../attachments/store/looseFiles';
import { EMPTIED } from '../messages/messages.service';

/** Gives each message a version of its own, since `/changes` pages by version. */
async function changeMessages(
  write: Write,
  which: SQL,
  change: Partial<typeof messages.$inferInsert> = {},
): Promise<void> {
  const { transaction } = write;
  const first = await write.takeNumbers(await transaction.$count(messages, which));
  const seqs = transaction.select({ seq: messages.seq }).from(messages).where(which);
  // `width_bucket` gives a value's place in a sorted array, from 1. It saves a join of the table.
  const place = sql`width_bucket(${messages.seq}, array${seqs.orderBy(messages.seq)})`;
  await transaction
    .update(messages)
    .set({ ...change, version: sql`${first}::bigint + ${place} - 1` })
    .where(which);
}

async function emptyOwnMessages(write: Write, userId: string): Promise<void> {
  const { transaction } = write;
  const isOwn = eq(messages.senderId, userId);
  const ownIds = transaction.select({ id: messages.id }).from(messages).where(isOwn);
  await transaction.delete(reactions).where(inArray(reactions.messageId, ownIds));
  await transaction.delete(polls).where(inArray(polls.messageId, ownIds));
  await changeMessages(write, isOwn, { ...EMPTIED, senderId: null });
}

/** The reactions and votes themselves go with the user's row. */
async function renumberAnsweredMessages(write: Write, userId: string): Promise<void> {
  const { transaction } = write;
  const reactedIds = transaction
    .select({ id: reactions.messageId })
    .from(reactions)
    .where(eq(reactions.userId, userId));
  const votedIds = transaction
    .select({ id: votes.messageId })
    .from(votes)
    .where(eq(votes.userId, userId));
  await changeMessages(write, inArray(messages.id, reactedIds.union(votedIds)));
}

/** A DM still counts the founder whom it lost, under an id that is nobody's. */
async function maskFounder({ transaction }: Write, userId: string): Promise<void> {
  const { foundersKey } = conversations;
  await transaction
    .update(conversations)
    .set({ foundersKey: sql`replace(${foundersKey}, ${userId}, gen_random_uuid()::text)` })
    .where(like(foundersKey, `%${userId}%`));
}

/**
 * Erases the user and all that they made, in a fixed number of statements, because everyone's sends
 * wait meanwhile. It answers with the keys of their stored files, to release after the commit.
 */
export async function eraseAccount(write: Write, userId: string): Promise<string[]> {
  const { transaction } = write;
  const isUser = eq(users.id, userId);
  // Uploads are stored outside the writer. The lock keeps one from landing behind the sweep.
  const { avatarKey } = onlyRow(await transaction.select().from(users).where(isUser).for('update'));
  const avatarKeys = avatarKey ? [avatarKey] : [];
  await markLoose(transaction, avatarKeys);
  const attachmentKeys = await releaseAttachments(write, eq(attachments.uploaderId, userId));

  await emptyOwnMessages(write, userId);
  await renumberAnsweredMessages(write, userId);
  await maskFounder(write, userId);
  await transaction.delete(users).where(isUser);
  return [...avatarKeys, ...attachmentKeys];
}
