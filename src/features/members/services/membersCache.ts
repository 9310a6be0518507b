import type { MemberList, User } from '@porchlight/contract';
import { savedKey, type Client, type Query } from '../../../shared/services';
import { upsert } from '../../../shared/utils/upsert';

const MEMBERS_KEY = savedKey('members');

export function membersQuery({ api }: Client): Query<User[]> {
  return {
    queryKey: MEMBERS_KEY,
    queryFn: async () => (await api.get<MemberList>('/members')).members,
  };
}

export function receiveMember({ cache }: Client, member: User): void {
  cache.queries.setQueryData<User[]>(MEMBERS_KEY, (members) => members && upsert(members, member));
}
