import { eq } from 'drizzle-orm';
import { users } from '../db/schema/users';
import { HostError } from '../errors';
import { issueResetCode } from '../modules/passwords/resetLinks';
import type { Command } from './Command';

export const resetLink: Command = {
  name: 'reset-link',
  argument: 'USERNAME',
  summary: 'Print a link with which this member chooses a new password.',

  run: async (typedName, { clock, config, database }) => {
    const username = typedName.trim().replace(/^@/, '').toLowerCase();
    const [user] = await database.select().from(users).where(eq(users.username, username));
    if (!user) {
      throw new HostError(`Nobody here has the username "${username}". Host Admin lists them all.`);
    }
    if (user.removed) throw new HostError(`@${username} was removed, and cannot sign in.`);

    const code = await issueResetCode(database, user.id, clock.now());
    return [
      `Send this link to @${username} and to nobody else. It works once, for 24 hours:`,
      `  ${config.publicUrl}/reset/${code}`,
    ].join('\n\n');
  },
};
