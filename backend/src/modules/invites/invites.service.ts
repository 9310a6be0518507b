import { randomInt } from 'node:crypto';
import {
  DAY,
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_GONE_MESSAGE,
  isInviteOpen,
  LIMITS,
  toTime,
  type CreateInviteRequest,
  type Invite,
} from '@porchlight/contract';
import { eq, isNull } from 'drizzle-orm';
import { onlyRow, type Queries } from '../../db/database';
import { invites } from '../../db/schema/invites';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';

function createCode(): string {
  const pickCharacter = (): string => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

export class InvitesService {
  constructor(private readonly needs: Needs<'clock' | 'database' | 'memberDirectory' | 'server'>) {}

  async create(createdBy: string | null, request: CreateInviteRequest): Promise<Invite> {
    const now = this.needs.clock.now();
    const rows = await this.needs.database
      .insert(invites)
      .values({
        code: createCode(),
        createdBy,
        createdAt: toTime(now),
        expiresAt: toTime(now + request.expiresInDays * DAY),
        maxUses: request.maxUses,
      })
      .returning();
    return this.toInvite(onlyRow(rows));
  }

  /** The invite that makes the first host, or null if there is a host. A restart keeps it. */
  async forFirstHost(): Promise<Invite | null> {
    const { clock, database, memberDirectory } = this.needs;
    if (memberDirectory.hosts().length > 0) return null;

    const earlier = await database.select().from(invites).where(isNull(invites.createdBy));
    const open = earlier.find((invite) => isInviteOpen(invite, clock.now()));
    if (open) return this.toInvite(open);
    return this.create(null, { expiresInDays: LIMITS.inviteDays.max, maxUses: 1 });
  }

  async findOpen(code: string, queries: Queries = this.needs.database): Promise<Invite | null> {
    const [row] = await queries.select().from(invites).where(eq(invites.code, code));
    return row && isInviteOpen(row, this.needs.clock.now()) ? this.toInvite(row) : null;
  }

  async requireOpen(code: string, queries?: Queries): Promise<Invite> {
    const invite = await this.findOpen(code, queries);
    if (!invite) throw new Refusal('invite_gone', INVITE_GONE_MESSAGE);
    return invite;
  }

  /** Writes take turns, so of the people racing for the last use, one gets it. */
  async spend({ transaction }: Write, code: string): Promise<Invite> {
    const invite = await this.requireOpen(code, transaction);
    const uses = invite.uses + 1;
    await transaction.update(invites).set({ uses }).where(eq(invites.code, code));
    return { ...invite, uses };
  }

  private toInvite(row: typeof invites.$inferSelect): Invite {
    const { code, createdBy, expiresAt, maxUses, uses, revoked } = row;
    const link = `${this.needs.server.baseUrl}/join/${code}`;
    return { code, link, createdBy, expiresAt, maxUses, uses, revoked };
  }
}
