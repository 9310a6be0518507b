import type { Message, MessageKind } from '@porchlight/contract';
import type { Queries } from '../db/database';

/** A message that has not yet been given its number and its time. */
export interface Draft {
  id: string;
  conversationId: string;
  senderId: string;
  kind: MessageKind;
  body: string;
  searchText: string;
  replyToId: string | null;
}

interface Stamp {
  /** The draft's place in the batch, from 1. */
  place: number;
  seq: string;
  created_at: Date;
}

// One statement is one round trip and one commit, however many drafts it carries. It numbers them,
// times each after its conversation's previous message whatever the clock says, and moves each
// sender's read marker, so that their own message makes nothing bold.
const INSERT_MESSAGES = `
  with draft as (
    select *, row_number() over (partition by conversation_id order by place) as turn
    from unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::text[], $5::text[], $6::text[], $7::uuid[])
      with ordinality as given (id, conversation_id, sender_id, kind, body, search_text, reply_to_id, place)
  ), counter as (
    update server_state set last_number = last_number + cardinality($1)
    returning last_number - cardinality($1) as start
  ), inserted as (
    insert into messages
      (id, conversation_id, sender_id, kind, body, search_text, reply_to_id, seq, version, created_at)
    select id, conversation_id, sender_id, kind, body, search_text, reply_to_id,
      start + place, start + place,
      turn * interval '1 millisecond' + greatest(
        $8::timestamptz - interval '1 millisecond',
        (select created_at from conversations where id = draft.conversation_id),
        (select created_at from messages
          where conversation_id = draft.conversation_id and sender_id is not null
          order by seq desc limit 1))
    from draft, counter
    where exists (select from users where id = draft.sender_id)
      and (kind = 'system' or not (select archived from conversations where id = draft.conversation_id))
    order by place
    on conflict (id) do nothing
    returning conversation_id, sender_id, kind, seq, created_at
  ), marked as (
    insert into read_markers (conversation_id, user_id, last_read_at)
    select conversation_id, sender_id, max(created_at) from inserted
    where kind <> 'system' group by conversation_id, sender_id
    on conflict (conversation_id, user_id)
      do update set last_read_at = greatest(read_markers.last_read_at, excluded.last_read_at)
  )
  select (seq - start)::int as place, seq, created_at from inserted, counter`;

function toMessage(draft: Draft, stamp: Stamp): Message {
  return {
    id: draft.id,
    conversationId: draft.conversationId,
    senderId: draft.senderId,
    kind: draft.kind,
    body: draft.body,
    createdAt: stamp.created_at.toISOString(),
    editedAt: null,
    deleted: false,
    seq: Number(stamp.seq),
    version: Number(stamp.seq),
    replyToId: draft.replyToId,
    replyTo: null,
    reactions: [],
    attachments: [],
    poll: null,
  };
}

/**
 * Answers for each draft with its bare message, which has no quote, attachments or poll. A draft
 * whose id is taken, whose sender is gone or whose room was archived while it waited gets null, and
 * does not fail the others.
 */
export async function insertMessages(
  queries: Queries,
  drafts: Draft[],
  now: number,
): Promise<(Message | null)[]> {
  const { rows } = await queries.$client.query<Stamp>({
    name: 'insert-messages',
    text: INSERT_MESSAGES,
    values: [
      drafts.map((draft) => draft.id),
      drafts.map((draft) => draft.conversationId),
      drafts.map((draft) => draft.senderId),
      drafts.map((draft) => draft.kind),
      drafts.map((draft) => draft.body),
      drafts.map((draft) => draft.searchText),
      drafts.map((draft) => draft.replyToId),
      new Date(now),
    ],
  });
  const stamps = new Map(rows.map((stamp) => [stamp.place, stamp]));
  return drafts.map((draft, index) => {
    const stamp = stamps.get(index + 1);
    return stamp ? toMessage(draft, stamp) : null;
  });
}
