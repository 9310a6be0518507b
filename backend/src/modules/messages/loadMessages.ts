import type { Message, Reaction } from '@porchlight/contract';
import { asc, eq, type SQL } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { attachments } from '../../db/schema/attachments';
import { messages, reactions } from '../../db/schema/messages';
import { votes } from '../../db/schema/polls';
import { toAttachment } from '../attachments/toAttachment';

export interface Selection {
  where: SQL | undefined;
  orderBy?: SQL;
  limit?: number;
}

function groupReactions(rows: { emoji: string; userId: string }[]): Reaction[] {
  const userIdsByEmoji = new Map<string, string[]>();
  for (const { emoji, userId } of rows) {
    userIdsByEmoji.set(emoji, [...(userIdsByEmoji.get(emoji) ?? []), userId]);
  }
  return Array.from(userIdsByEmoji, ([emoji, userIds]) => ({ emoji, userIds }));
}

/** Whole messages, in one statement, so that each agrees with its own version. */
export async function loadMessages(queries: Queries, selection: Selection): Promise<Message[]> {
  const rows = await queries.query.messages.findMany({
    ...selection,
    columns: { searchText: false },
    with: {
      replyTo: { columns: { id: true, senderId: true, body: true, deleted: true } },
      reactions: { columns: { emoji: true, userId: true }, orderBy: asc(reactions.place) },
      attachments: { orderBy: asc(attachments.place) },
      poll: {
        columns: { messageId: false },
        with: { votes: { columns: { messageId: false }, orderBy: asc(votes.userId) } },
      },
    },
  });
  return rows.map((row) => ({
    ...row,
    reactions: groupReactions(row.reactions),
    attachments: row.attachments.map(toAttachment),
  }));
}

export async function findMessage(queries: Queries, id: string): Promise<Message | undefined> {
  const [message] = await loadMessages(queries, { where: eq(messages.id, id) });
  return message;
}
