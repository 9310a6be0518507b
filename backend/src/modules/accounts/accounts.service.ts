import {
  REMOVED_MESSAGE,
  toTime,
  USERNAME_TAKEN_MESSAGE,
  type CreateAccountRequest,
  type SignedIn,
  type SignInRequest,
} from '@porchlight/contract';
import { and, eq } from 'drizzle-orm';
import { inTransaction } from '../../db/database';
import { users } from '../../db/schema/users';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { StoredUser } from '../members/MemberDirectory';
import { hashPassword, isPasswordRight } from '../sessions/secrets';

function wrongCredentials(): Refusal {
  return new Refusal('wrong_credentials', 'That username or password is not right.');
}

export class AccountsService {
  constructor(
    private readonly needs: Needs<
      | 'clock'
      | 'database'
      | 'invites'
      | 'memberDirectory'
      | 'rooms'
      | 'server'
      | 'sessions'
      | 'writer'
    >,
  ) {}

  async create(request: CreateAccountRequest): Promise<SignedIn> {
    const { clock, invites, memberDirectory, rooms, server, sessions, writer } = this.needs;
    const { inviteCode, username, displayName, password } = request;
    // Hashing is slow on purpose, so it is done only for the invited, and outside the writer.
    await invites.requireOpen(inviteCode);
    const passwordHash = await hashPassword(password);

    return writer.transact(async (write) => {
      const invite = await invites.spend(write, inviteCode);
      const role = invite.createdBy === null ? 'host' : 'member';
      const [row] = await write.transaction
        .insert(users)
        .values({ username, displayName, passwordHash, role, createdAt: toTime(clock.now()) })
        .onConflictDoNothing({ target: users.username })
        .returning();
      if (!row) throw new Refusal('taken', USERNAME_TAKEN_MESSAGE, { field: 'username' });

      const user = memberDirectory.publish(write, row);
      await rooms.welcome(write, user);
      return { server, user, session: await sessions.start(user.id, write.transaction) };
    });
  }

  async signIn(request: SignInRequest): Promise<SignedIn> {
    const { database, memberDirectory, server, sessions } = this.needs;
    const { id, passwordHash } = await this.identify(request);
    return inTransaction(database, async (transaction) => {
      // The password may have changed while it was checked. A change after this waits for the lock,
      // and then ends this session with the others.
      const isUnchanged = and(eq(users.id, id), eq(users.passwordHash, passwordHash));
      const [row] = await transaction.select().from(users).where(isUnchanged).for('share');
      const user = memberDirectory.find(id);
      if (!row || !user) throw wrongCredentials();
      if (row.removed) throw new Refusal('removed', REMOVED_MESSAGE);
      return { server, user, session: await sessions.start(id, transaction) };
    });
  }

  private async identify({ username, password }: SignInRequest): Promise<StoredUser> {
    const { database } = this.needs;
    const [row] = await database.select().from(users).where(eq(users.username, username));
    if (row && (await isPasswordRight(password, row.passwordHash))) return row;
    // An unknown name takes as long as a wrong password, so a stranger cannot tell who is here.
    if (!row) await hashPassword(password);
    throw wrongCredentials();
  }
}
