import {
  REMOVED_MESSAGE,
  toTime,
  USERNAME_TAKEN_MESSAGE,
  type CreateAccountRequest,
  type SignedIn,
  type SignInRequest,
} from '@porchlight/contract';
import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/users';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import { hashPassword, isPasswordRight } from '../sessions/secrets';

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
    const { memberDirectory, server, sessions } = this.needs;
    const userId = await this.identify(request);
    const user = userId === null ? undefined : memberDirectory.find(userId);
    if (!user) throw new Refusal('wrong_credentials', 'That username or password is not right.');
    if (user.removed) throw new Refusal('removed', REMOVED_MESSAGE);
    return { server, user, session: await sessions.start(user.id) };
  }

  private async identify({ username, password }: SignInRequest): Promise<string | null> {
    const { database } = this.needs;
    const [row] = await database.select().from(users).where(eq(users.username, username));
    if (row) return (await isPasswordRight(password, row.passwordHash)) ? row.id : null;
    // An unknown name takes as long as a wrong password, so a stranger cannot tell who is here.
    await hashPassword(password);
    return null;
  }
}
