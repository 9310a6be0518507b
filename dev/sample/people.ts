import type { Session } from '@porchlight/contract';
import { bodyOf, TestMember, type TestServer } from '../testing/server';

export const HOST_USERNAME = 'sam_k';
export const FRIENDS = ['maya', 'theo', 'ines', 'kofi', 'lena', 'ravi'] as const;
export const EVERYONE = ['sam', ...FRIENDS] as const;

export type Name = (typeof EVERYONE)[number];
export type People = Record<Name, TestMember>;

export async function inviteEveryone(server: TestServer): Promise<People> {
  const people: Partial<People> = { sam: server.host };
  for (const name of FRIENDS) people[name] = await server.join(name);
  return people as People;
}

/** Days pass between episodes, and access tokens expire meanwhile. */
export async function refreshSessions(server: TestServer, people: People): Promise<void> {
  for (const name of EVERYONE) {
    const { signedIn } = people[name];
    const { refreshToken } = signedIn.session;
    const request = server.stranger.post('/sessions/refresh', { refreshToken });
    const { session } = await bodyOf<{ session: Session }>(request);
    people[name] = new TestMember({ ...signedIn, session }, server.url);
  }
  server.host = people.sam;
}
