import { z } from 'zod';
import { LIMITS } from './limits';
import { visibleText, wholeNumberSchema } from './values';

export const INVITE_CODE_LENGTH = 12;

/** Without 0, O, 1, I and L, which people mistake for each other. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const INVITE_GONE_MESSAGE = 'This invite no longer works — ask your friend for a new one.';

export interface Invite {
  code: string;
  link: string;
  /** Null for the first host's invite, which the server makes. */
  createdBy: string | null;
  expiresAt: string;
  maxUses: number;
  uses: number;
  revoked: boolean;
}

/** Newest first. */
export interface InviteList {
  invites: Invite[];
}

export const createInviteSchema = z.object({
  expiresInDays: wholeNumberSchema(LIMITS.inviteDays),
  maxUses: wholeNumberSchema(LIMITS.inviteUses),
});
export type CreateInviteRequest = z.infer<typeof createInviteSchema>;

/** Drops spaces and every kind of dash, since keyboards turn a hyphen into longer ones. */
export function normalizeInviteCode(typed: string): string {
  return visibleText(typed)
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .toUpperCase();
}

/** The code in groups of four, to read aloud or copy by eye. */
export function formatInviteCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export function isInviteOpen(
  invite: Pick<Invite, 'revoked' | 'expiresAt' | 'uses' | 'maxUses'>,
  now: number,
): boolean {
  return !invite.revoked && now < Date.parse(invite.expiresAt) && invite.uses < invite.maxUses;
}
