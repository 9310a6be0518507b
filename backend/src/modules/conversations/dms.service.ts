import { toTime, type Conversation } from '@porchlight/contract';
import { and, eq } from 'drizzle-orm';
import { onlyRow } from '../../db/database';
import { conversations, dmMembers } from '../../db/schema/conversations';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';
import type { Viewer } from '../sessions/sessions.service';

export class DmsService {
  constructor(
    private readonly needs: Needs<'clock' | 'conversations' | 'memberDirectory' | 'writer'>,
  ) {}

  /** The same people always get the same DM. */
  async open(
    viewer: Viewer,
    buddyIds: string[],
  ): Promise<{ conversation: Conversation; isNew: boolean }> {
    const { id, isNew } = await this.needs.writer.transact(async (write) => {
      const memberIds = [...new Set([viewer.userId, ...buddyIds])].sort();
      this.requireBuddies(memberIds);
      const dm = await this.findOrCreate(write, memberIds);
      await this.reveal(write, dm.id, viewer.userId);
      return dm;
    });
    return { conversation: await this.needs.conversations.get(viewer, id), isNew };
  }

  /** Shows an empty DM to one of its members or, with its first message, to all of them. */
  async reveal(write: Write, conversationId: string, userId?: string): Promise<void> {
    const isMember = userId === undefined ? undefined : eq(dmMembers.userId, userId);
    const revealed = await write.transaction
      .update(dmMembers)
      .set({ hidden: false })
      .where(and(eq(dmMembers.conversationId, conversationId), dmMembers.hidden, isMember))
      .returning();
    if (revealed.length > 0) await this.needs.conversations.publish(write, conversationId);
  }

  private requireBuddies(memberIds: string[]): void {
    const field = 'memberIds';
    if (memberIds.length < 2) throw new Refusal('invalid', 'Pick someone besides you.', { field });
    if (!memberIds.every((id) => this.needs.memberDirectory.isCurrent(id))) {
      throw new Refusal('invalid', 'One of those people is not on this server.', { field });
    }
  }

  private async findOrCreate(
    { transaction }: Write,
    memberIds: string[],
  ): Promise<{ id: string; isNew: boolean }> {
    const foundersKey = memberIds.join();
    const hasTheseFounders = eq(conversations.foundersKey, foundersKey);
    const [existing] = await transaction.select().from(conversations).where(hasTheseFounders);
    if (existing) return { id: existing.id, isNew: false };

    const dm = { kind: 'dm', foundersKey, createdAt: toTime(this.needs.clock.now()) } as const;
    const { id } = onlyRow(await transaction.insert(conversations).values(dm).returning());
    const members = memberIds.map((userId) => ({ conversationId: id, userId, hidden: true }));
    await transaction.insert(dmMembers).values(members);
    return { id, isNew: true };
  }
}
