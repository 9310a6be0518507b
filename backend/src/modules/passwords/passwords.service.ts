import {
  RESET_GONE_MESSAGE,
  type ChangePasswordRequest,
  type SignedIn,
  type User,
} from '@porchlight/contract';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { resetLinks, users } from '../../db/schema/users';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';
import { hashPassword, isPasswordRight } from '../sessions/secrets';
import type { Viewer } from '../sessions/sessions.service';
import { findResetOwnerId } from './resetLinks';

/** Hashing is slow on purpose, so it is done before each write, which then checks again. */
export class PasswordsService {
  constructor(
    private readonly needs: Needs<
      'clock' | 'database' | 'memberDirectory' | 'server' | 'sessions' | 'writer'
    >,
  ) {}

  /** For what an unlocked phone alone must not be enough to do. */
  async requireRight(viewer: Viewer, password: string, field: string): Promise<void> {
    const [row] = await this.needs.database.select().from(users).where(eq(users.id, viewer.userId));
    if (row && (await isPasswordRight(password, row.passwordHash))) return;
    throw new Refusal('wrong_password', 'That password is not right.', { field });
  }

  async change(viewer: Viewer, request: ChangePasswordRequest): Promise<void> {
    const { sessions, writer } = this.needs;
    await this.requireRight(viewer, request.currentPassword, 'currentPassword');
    const passwordHash = await hashPassword(request.newPassword);

    await writer.transact(async (write) => {
      sessions.requireCurrent(viewer);
      await this.store(write, viewer.userId, passwordHash);
      await sessions.endAll(write, viewer.userId, { except: viewer.sessionId });
    });
  }

  async findResetOwner(code: string, queries: Queries = this.needs.database): Promise<User | null> {
    const userId = await findResetOwnerId(queries, code, this.needs.clock.now());
    return userId === null ? null : (this.needs.memberDirectory.find(userId) ?? null);
  }

  async requireResetOwner(code: string, queries?: Queries): Promise<User> {
    const owner = await this.findResetOwner(code, queries);
    if (!owner) throw new Refusal('link_gone', RESET_GONE_MESSAGE);
    return owner;
  }

  async reset(code: string, password: string): Promise<SignedIn> {
    const { server, sessions, writer } = this.needs;
    await this.requireResetOwner(code);
    const passwordHash = await hashPassword(password);

    return writer.transact(async (write) => {
      const user = await this.requireResetOwner(code, write.transaction);
      await this.store(write, user.id, passwordHash);
      await sessions.endAll(write, user.id);
      return { server, user, session: await sessions.start(user.id, write.transaction) };
    });
  }

  private async store({ transaction }: Write, userId: string, passwordHash: string): Promise<void> {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await transaction.delete(resetLinks).where(eq(resetLinks.userId, userId));
  }
}
