import type { SearchPage, SearchQuery } from '@porchlight/contract';
import { NEWEST_TO_READ } from '../../../backend/src/modules/search/findMatches';
import { bodyOf, type TestMember } from './TestMember';
import type { TestServer } from './TestServer';

export function search(member: TestMember, query: SearchQuery): Promise<SearchPage> {
  return bodyOf(member.get('/search').query(query));
}

export async function textsFound(member: TestMember, query: SearchQuery): Promise<string[]> {
  return (await search(member, query)).messages.map(({ body }) => body);
}

/** Fills General with notes: by default so many that only the index can find what came before. */
export async function buryHistory(server: TestServer, count = NEWEST_TO_READ): Promise<void> {
  await server.halt();
  await server.query(
    `with counter as (
       update server_state set last_number = last_number + $3 returning last_number - $3 as start
     )
     insert into messages
       (id, conversation_id, sender_id, kind, body, search_text, created_at, seq, version)
     select gen_random_uuid(), $1, $2, 'text', 'Note ' || place, 'note ' || place, $4,
       start + place, start + place
     from counter, generate_series(1, $3) as place`,
    [server.general.id, server.host.id, count, new Date(server.clock.now())],
  );
  await server.resume();
}
