import type { CreateInviteRequest, Invite, InviteList } from '@porchlight/contract';
import type { Client, Query } from '../../../shared/services';

/** Not a saved key: a code lets anyone in, so it stays out of the phone's storage. */
const INVITES_KEY = ['invites'];

export function invitesQuery({ api }: Client): Query<Invite[]> {
  return {
    queryKey: INVITES_KEY,
    queryFn: async () => (await api.get<InviteList>('/invites')).invites,
  };
}

/** Shows the change at once. Fetching again also drops an older answer that is on its way. */
function updateList({ cache }: Client, update: (invites: Invite[]) => Invite[]): void {
  cache.queries.setQueryData<Invite[]>(INVITES_KEY, (invites = []) => update(invites));
  void cache.queries.invalidateQueries({ queryKey: INVITES_KEY });
}

export async function createInvite(client: Client, request: CreateInviteRequest): Promise<Invite> {
  const invite = await client.api.post<Invite>('/invites', request);
  updateList(client, (invites) => [invite, ...invites.filter(({ code }) => code !== invite.code)]);
  return invite;
}

export async function revokeInvite(client: Client, code: string): Promise<void> {
  await client.api.delete(`/invites/${code}`);
  updateList(client, (invites) =>
    invites.map((invite) => (invite.code === code ? { ...invite, revoked: true } : invite)),
  );
}
