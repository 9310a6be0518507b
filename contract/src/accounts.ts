import { z } from 'zod';
import { normalizeInviteCode } from './invites';
import { LIMITS } from './limits';
import { displayNameSchema, usernameSchema, type User } from './members';
import type { Server } from './server';
import { storableTextSchema, textLength } from './values';

export const USERNAME_TAKEN_MESSAGE = 'Someone here already has that username.';
export const REMOVED_MESSAGE = 'You were removed from this server.';

export interface Session {
  serverId: string;
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** When the access token stops working. */
  expiresAt: string;
}

/** The answer to creating an account and to signing in. */
export interface SignedIn {
  server: Server;
  session: Session;
  user: User;
}

const { min, max } = LIMITS.password;

const newPasswordSchema = storableTextSchema
  .refine((password) => textLength(password) >= min, `Use at least ${min} characters.`)
  .refine((password) => textLength(password) <= max, `Use at most ${max} characters.`);

const typedPasswordSchema = storableTextSchema.min(1, 'Enter your password.');

export const inviteCodeSchema = storableTextSchema.transform(normalizeInviteCode);

export const createAccountSchema = z.object({
  inviteCode: inviteCodeSchema,
  username: usernameSchema,
  displayName: displayNameSchema,
  password: newPasswordSchema,
});
export type CreateAccountRequest = z.infer<typeof createAccountSchema>;

export const signInSchema = z.object({
  username: storableTextSchema.trim().toLowerCase().min(1, 'Enter your username.'),
  password: typedPasswordSchema,
});
export type SignInRequest = z.infer<typeof signInSchema>;

export const refreshSessionSchema = z.object({ refreshToken: z.string('Send the refresh token.') });

export const changePasswordSchema = z.object({
  currentPassword: typedPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordSchema>;

export const deleteAccountSchema = z.object({ password: typedPasswordSchema });

/** In hexadecimal digits, so that no messenger takes the end of a link for punctuation. */
export const RESET_CODE_LENGTH = 40;

export const RESET_GONE_MESSAGE =
  'This reset link no longer works — ask the friend who runs the server for a new one.';

/** Whose password a reset link sets. */
export interface ResetCheck {
  username: string;
}

export const resetCodeSchema = storableTextSchema.toLowerCase();

export const resetPasswordSchema = z.object({ password: newPasswordSchema });
