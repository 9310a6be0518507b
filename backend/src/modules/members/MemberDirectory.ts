import type { User } from '@porchlight/contract';
import { asc } from 'drizzle-orm';
import { users } from '../../db/schema/users';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';

export type StoredUser = typeof users.$inferSelect;

/**
 * Every member, in memory, because each request needs one and a friend group is small. Whoever
 * changes a row of `users` does so in a write, and passes the row to `publish`.
 */
export class MemberDirectory {
  private members = new Map<string, User>();

  constructor(private readonly needs: Needs<'database' | 'hub' | 'server'>) {}

  async load(): Promise<void> {
    const rows = await this.needs.database.select().from(users).orderBy(asc(users.createdAt));
    this.members = new Map(rows.map((row) => [row.id, this.toUser(row)]));
  }

  /** Removed members too, as their messages still bear their names. */
  all(): User[] {
    return [...this.members.values()];
  }

  find(userId: string): User | undefined {
    return this.members.get(userId);
  }

  isCurrent(userId: string): boolean {
    return this.members.get(userId)?.removed === false;
  }

  hosts(): User[] {
    return this.all().filter((member) => member.role === 'host' && !member.removed);
  }

  /** Once the write commits, keeps the new or changed member and tells everyone. */
  publish(write: Write, row: StoredUser): User {
    const member = this.toUser(row);
    write.afterCommit(() => {
      this.members.set(member.id, member);
      this.needs.hub.sendToAll({ type: 'member', member });
    });
    return member;
  }

  /** Once the write commits, drops a member whose row it has deleted. */
  forget(write: Write, userId: string): void {
    write.afterCommit(() => this.members.delete(userId));
  }

  private toUser(row: StoredUser): User {
    const { id, username, displayName, avatarKey, role, createdAt, removed } = row;
    const avatarUrl = avatarKey && `${this.needs.server.baseUrl}/avatars/${avatarKey}`;
    return { id, username, displayName, avatarUrl, role, createdAt, removed };
  }
}
