import { z } from 'zod';
import { LIMITS } from './limits';
import { lineSchema } from './values';

const roleSchema = z.enum(['host', 'member'], 'A role is "host" or "member".');
export type Role = z.infer<typeof roleSchema>;

export interface User {
  id: string;
  username: string;
  displayName: string;
  avatarUrl: string | null;
  role: Role;
  createdAt: string;
  removed: boolean;
}

export interface MemberList {
  members: User[];
}

const { min, max } = LIMITS.username;

export const usernameSchema = z
  .string('Enter a username.')
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9_]*$/, 'Use only the letters a–z, digits and _.')
  .min(min, `Use ${min} to ${max} characters.`)
  .max(max, `Use ${min} to ${max} characters.`);

export const displayNameSchema = lineSchema('a display name', LIMITS.displayName);

export const updateProfileSchema = z.object({ displayName: displayNameSchema });

export const changeRoleSchema = z.object({ role: roleSchema });

/** The last host cannot leave while others remain. */
export function wouldLeaveNoHost(members: User[], leaverId: string): boolean {
  const remaining = members.filter(({ id, removed }) => id !== leaverId && !removed);
  return remaining.length > 0 && remaining.every(({ role }) => role !== 'host');
}
