import { CLOSE_CODES, wouldLeaveNoHost, type Role, type User } from '@porchlight/contract';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../../db/database';
import { dmMembers } from '../../db/schema/conversations';
import { users } from '../../db/schema/users';
import { Refusal } from '../../errors';
import { requireHost } from '../../middlewares/authenticate';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';
import { eraseAccount } from '../accounts/eraseAccount';
import type { Viewer } from '../sessions/sessions.service';
import type { StoredUser } from './MemberDirectory';

function lastHost(): Refusal {
  return new Refusal('last_host', 'You are the only host. Make someone else a host first.');
}

/**
 * Changes to who is here. Each write looks the viewer up again, because the write before it may
 * have removed them: of two hosts who remove each other at once, one stays.
 */
export class MembersService {
  constructor(
    private readonly needs: Needs<
      'conversations' | 'events' | 'hub' | 'invites' | 'memberDirectory' | 'sessions' | 'writer'
    >,
  ) {}

  rename(viewer: Viewer, displayName: string): Promise<User> {
    const { sessions, writer } = this.needs;
    return writer.transact((write) =>
      this.update(write, sessions.requireCurrent(viewer).userId, { displayName }),
    );
  }

  setRole(viewer: Viewer, userId: string, role: Role): Promise<User> {
    const { sessions, writer } = this.needs;
    return writer.transact((write) => {
      requireHost(sessions.requireCurrent(viewer));
      if (this.require(userId).removed) throw new Refusal('conflict', 'That member was removed.');
      if (role === 'member') this.requireOtherHost(userId);
      return this.update(write, userId, { role });
    });
  }

  /** Their sessions stay, so that each of their phones is told why it is refused. */
  async remove(viewer: Viewer, userId: string): Promise<void> {
    const { events, invites, sessions, writer } = this.needs;
    const wasHere = await writer.transact(async (write) => {
      requireHost(sessions.requireCurrent(viewer));
      if (this.require(userId).removed) return false;
      this.requireOtherHost(userId);

      this.disconnect(write, userId, CLOSE_CODES.removed);
      await this.update(write, userId, { removed: true, role: 'member' });
      await this.publishDms(write, await this.dropDmMemberships(write, userId));
      await invites.revokeAllOf(write, userId);
      return true;
    });
    if (wasHere) await events.emit('memberLeft', { userId });
  }

  async deleteAccount(viewer: Viewer): Promise<void> {
    const { events, hub, memberDirectory, sessions, writer } = this.needs;
    const { userId } = viewer;
    const storageKeys = await writer.transact(async (write) => {
      sessions.requireCurrent(viewer);
      if (wouldLeaveNoHost(memberDirectory.all(), userId)) throw lastHost();

      this.disconnect(write, userId, CLOSE_CODES.accountDeleted);
      memberDirectory.forget(write, userId);
      // The user's row takes their memberships with it, so those are read first.
      const dmIds = await this.dropDmMemberships(write, userId);
      const keys = await eraseAccount(write, userId);
      await this.publishDms(write, dmIds);
      write.afterCommit(() => hub.sendToAll({ type: 'catch-up' }));
      return keys;
    });
    await events.emit('memberLeft', { userId });
    await events.emit('filesReleased', { storageKeys });
  }

  private require(userId: string): User {
    const member = this.needs.memberDirectory.find(userId);
    if (!member) throw new Refusal('not_found', 'There is no such member.');
    return member;
  }

  private requireOtherHost(userId: string): void {
    if (this.needs.memberDirectory.hosts().some(({ id }) => id !== userId)) return;
    throw lastHost();
  }

  private async update(write: Write, userId: string, change: Partial<StoredUser>): Promise<User> {
    const isMember = eq(users.id, userId);
    const rows = await write.transaction.update(users).set(change).where(isMember).returning();
    return this.needs.memberDirectory.publish(write, onlyRow(rows));
  }

  private disconnect(write: Write, userId: string, closeCode: number): void {
    const { hub } = this.needs;
    write.afterCommit(() => hub.close((connection) => connection.userId === userId, closeCode));
  }

  /** Answers with the ids of the DMs. */
  private async dropDmMemberships({ transaction }: Write, userId: string): Promise<string[]> {
    const isMember = eq(dmMembers.userId, userId);
    const rows = await transaction.delete(dmMembers).where(isMember).returning();
    return rows.map((row) => row.conversationId);
  }

  private async publishDms(write: Write, dmIds: string[]): Promise<void> {
    for (const id of dmIds) await this.needs.conversations.publish(write, id);
  }
}
