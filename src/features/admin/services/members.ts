import type { Role, User } from '@porchlight/contract';
import type { Client } from '../../../shared/services';
import { receiveMember } from '../../members';

export async function changeRole(client: Client, member: User, role: Role): Promise<void> {
  receiveMember(client, await client.api.patch<User>(`/members/${member.id}`, { role }));
}

export async function removeMember(client: Client, member: User): Promise<void> {
  await client.api.delete(`/members/${member.id}`);
  receiveMember(client, { ...member, role: 'member', removed: true });
}
