import { LIMITS, type Attachment, type Message } from '@porchlight/contract';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { attachments } from '../../db/schema/attachments';
import { Refusal } from '../../errors';
import type { Write } from '../../writer/Write';
import { markLoose } from './store/looseFiles';
import { toAttachment } from './toAttachment';

/** These uploads, if each is this member's own and no message has claimed it. */
export async function requireUnclaimed(
  { transaction }: Write,
  uploaderId: string,
  attachmentIds: string[],
): Promise<Attachment[]> {
  const isUnclaimed = and(eq(attachments.uploaderId, uploaderId), isNull(attachments.messageId));
  const rows = await transaction
    .select()
    .from(attachments)
    .where(and(inArray(attachments.id, attachmentIds), isUnclaimed))
    .for('update');
  if (rows.length === attachmentIds.length) return rows.map(toAttachment);
  throw new Refusal('attachment_missing', 'An attachment is missing. Upload it again.', {
    field: 'attachmentIds',
  });
}

export async function claimAttachments(
  { transaction }: Write,
  message: Message,
  attachmentIds: string[],
): Promise<void> {
  for (const [place, id] of attachmentIds.entries()) {
    // Media counts down, so this puts newer messages first and keeps each one's files in order.
    const mediaOrder = message.seq * LIMITS.attachmentsPerMessage - place;
    const claim = {
      messageId: message.id,
      conversationId: message.conversationId,
      place,
      mediaOrder,
    };
    await transaction.update(attachments).set(claim).where(eq(attachments.id, id));
  }
}

/** Drops the rows, and answers with the keys of the stored files that they held. */
export async function releaseAttachments(
  { transaction }: Pick<Write, 'transaction'>,
  which: SQL,
): Promise<string[]> {
  const rows = await transaction.delete(attachments).where(which).returning();
  const storageKeys = rows
    .flatMap((row) => [row.storageKey, row.thumbnailKey])
    .filter((key) => key !== null);
  await markLoose(transaction, storageKeys);
  return storageKeys;
}
