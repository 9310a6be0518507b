import type { Message } from '@porchlight/contract';
import { desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { messages } from '../../db/schema/messages';

interface Selection {
  where: SQL | undefined;
  orderBy: SQL;
  limit: number;
}

// These are plain SQL because Drizzle takes longer to build their like than PostgreSQL to run it.
const QUOTE = sql<Message['replyTo']>`(
  select json_build_object('id', id, 'senderId', sender_id, 'body', body, 'deleted', deleted)
  from messages as quoted where quoted.id = messages.reply_to_id)`;

const REACTIONS = sql<Message['reactions']>`to_json(array(
  select json_build_object('emoji', emoji, 'userIds', array_agg(user_id order by place))
  from reactions where message_id = messages.id group by emoji order by min(place)))`;

const ATTACHMENTS = sql<Message['attachments']>`to_json(array(
  select json_build_object(
    'id', id, 'messageId', message_id, 'type', type, 'storageKey', storage_key,
    'thumbnailKey', thumbnail_key, 'fileName', file_name, 'mime', mime, 'bytes', bytes,
    'durationSec', duration_sec, 'width', width, 'height', height, 'waveform', waveform)
  from attachments where message_id = messages.id order by place))`;

const POLL = sql<Message['poll']>`(
  select json_build_object(
    'question', question, 'options', options, 'multi', multi, 'closed', closed,
    'closesAt', to_char(closes_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'votes', array(
      select json_build_object('userId', user_id, 'optionIndexes', option_indexes)
      from votes where message_id = messages.id order by user_id))
  from polls where message_id = messages.id)`;

const { searchText: _forSearchAlone, ...OWN_COLUMNS } = getTableColumns(messages);

/** One statement loads a message whole, so that its parts agree with its version. */
const WHOLE_MESSAGE = {
  ...OWN_COLUMNS,
  replyTo: QUOTE,
  reactions: REACTIONS,
  attachments: ATTACHMENTS,
  poll: POLL,
};

export function loadMessages(queries: Queries, selection: Selection): Promise<Message[]> {
  const { where, orderBy, limit } = selection;
  return queries.select(WHOLE_MESSAGE).from(messages).where(where).orderBy(orderBy).limit(limit);
}

/** Newest first. */
export function findMessages(queries: Queries, ids: string[]): Promise<Message[]> {
  const where = inArray(messages.id, ids);
  return loadMessages(queries, { where, orderBy: desc(messages.seq), limit: ids.length });
}

/** Prepared, because nearly every change to a message runs it while others wait for the writer. */
export async function findMessage(queries: Queries, id: string): Promise<Message | undefined> {
  const query = queries.select(WHOLE_MESSAGE).from(messages).where(eq(messages.id, id));
  const [message] = await query.prepare('find-message').execute();
  return message;
}
