import { Refusal } from '../../errors';
import type { MemberDirectory } from '../members/MemberDirectory';

/** An upload can take minutes, and its sender may have left since their token was checked. */
export function requireStillMember(memberDirectory: MemberDirectory, userId: string): void {
  if (memberDirectory.isCurrent(userId)) return;
  throw new Refusal('unauthorized', 'You are no longer a member of this server.');
}
