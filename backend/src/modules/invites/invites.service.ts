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
import { and, desc, eq, gt, isNotNull, isNull } from 'drizzle-orm';
import { onlyRow, type Queries } from '../../db/database';
import { invites } from '../../db/schema/invites';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Write } from '../../writer/Write';
import { requireStillMember } from '../attachments/requireStillMember';
import type { Viewer } from '../sessions/sessions.service';

const LISTED_AFTER_EXPIRY = 7 * DAY;

function createCode(): string {
  const pickCharacter = (): string => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

export class InvitesService {
  constructor(
    private readonly needs: Needs<'clock' | 'database' | 'memberDirectory' | 'server' | 'writer'>,
  ) {}

  /** It takes a turn at the writer, so that a host who is being removed leaves no invite behind. */
  create({ userId }: Viewer, request: CreateInviteRequest): Promise<Invite> {
    const { memberDirectory, writer } = this.needs;
    return writer.transact(({ transaction }) => {
      requireStillMember(memberDirectory, userId);
      return this.insert(transaction, userId, request);
    });
  }

  /** Every host's invites. The server's own, which made the first host, is left out. */
  async list(): Promise<Invite[]> {
    const isRecent = gt(invites.expiresAt, toTime(this.needs.clock.now() - LISTED_AFTER_EXPIRY));
    const rows = await this.needs.database
      .select()
      .from(invites)
      .where(and(isNotNull(invites.createdBy), isRecent))
      .orderBy(desc(invites.createdAt), invites.code);
    return rows.map((row) => this.toInvite(row));
  }

  async revoke(code: string): Promise<void> {
    const rows = await this.needs.writer.transact(({ transaction }) =>
      transaction.update(invites).set({ revoked: true }).where(eq(invites.code, code)).returning(),
    );
    if (rows.length === 0) throw new Refusal('not_found', 'There is no such invite.');
  }

  async revokeAllOf({ transaction }: Write, userId: string): Promise<void> {
    await transaction.update(invites).set({ revoked: true }).where(eq(invites.createdBy, userId));
  }

  /** The invite that makes the first host, or null if there is a host. A restart keeps it. */
  async forFirstHost(): Promise<Invite | null> {
    const { clock, database, memberDirectory } = this.needs;
    if (memberDirectory.hosts().length > 0) return null;

    const earlier = await database.select().from(invites).where(isNull(invites.createdBy));
    const open = earlier.find((invite) => isInviteOpen(invite, clock.now()));
    if (open) return this.toInvite(open);
    return this.insert(database, null, { expiresInDays: LIMITS.inviteDays.max, maxUses: 1 });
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

  private async insert(
    queries: Queries,
    createdBy: string | null,
    { expiresInDays, maxUses }: CreateInviteRequest,
  ): Promise<Invite> {
    const now = this.needs.clock.now();
    const times = { createdAt: toTime(now), expiresAt: toTime(now + expiresInDays * DAY) };
    const row = { code: createCode(), createdBy, maxUses, ...times };
    return this.toInvite(onlyRow(await queries.insert(invites).values(row).returning()));
  }

  private toInvite(row: typeof invites.$inferSelect): Invite {
    const { code, createdBy, expiresAt, maxUses, uses, revoked } = row;
    const link = `${this.needs.server.baseUrl}/join/${code}`;
    return { code, link, createdBy, expiresAt, maxUses, uses, revoked };
  }
}
