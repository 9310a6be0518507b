import { formatInviteCode, isInviteOpen } from '@porchlight/contract';
import { not } from 'drizzle-orm';
import type { CommandTools } from '../commands/Command';
import { invites } from '../db/schema/invites';
import { users } from '../db/schema/users';

function listUnder(heading: string, items: string[]): string {
  return [heading, ...(items.length > 0 ? items : ['none'])].join('\n  ');
}

/** Who can get in. A restore undoes every later removal and revocation, so the host must see this. */
export async function describeGroup({ clock, database }: CommandTools): Promise<string> {
  const members = await database
    .select()
    .from(users)
    .where(not(users.removed))
    .orderBy(users.username);
  const allInvites = await database.select().from(invites).orderBy(invites.expiresAt);
  const inviteLines = allInvites
    .filter((invite) => isInviteOpen(invite, clock.now()))
    .map(({ code, uses, maxUses }) => `${formatInviteCode(code)} (used ${uses} of ${maxUses})`);
  return [
    listUnder(
      'Members:',
      members.map(({ username, role }) => `@${username} (${role})`),
    ),
    listUnder('Open invites:', inviteLines),
    'If you have since removed or revoked any of these, do so again in Host Admin.',
  ].join('\n\n');
}
