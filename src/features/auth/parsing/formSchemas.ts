import { createAccountSchema, signInSchema } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { readInvite } from './invites';
import { readAddress, type ServerLink } from './links';
import { plainText } from './pastedText';
import { readResetLink } from './resetLinks';

export interface WelcomeValues {
  invite: string;
  address: string;
}

export interface SignInValues {
  address: string;
  username: string;
  password: string;
}

/** The app shows usernames as `@sam`, so people type them that way. */
const typedUsername = z.string().transform((text) => plainText(text).replace(/^@/, ''));

function refuse(context: z.RefinementCtx, message: string, path: string[] = []): never {
  context.addIssue({ code: 'custom', message, path });
  return z.NEVER;
}

function addressProblem(text: string, t: TFunction): string {
  return t(plainText(text) === '' ? 'auth.problems.noAddress' : 'auth.problems.notAnAddress');
}

export function welcomeFormSchema(t: TFunction): z.ZodType<ServerLink, WelcomeValues> {
  return z
    .object({ invite: z.string(), address: z.string() })
    .transform((values, context): ServerLink => {
      const reset = readResetLink(values.invite);
      if (reset) return reset;
      const invite = readInvite(values.invite);
      if (invite.found === 'link') {
        return { kind: 'join', code: invite.code, address: invite.address };
      }
      if (invite.found === 'nothing') {
        return refuse(context, t(`auth.problems.${invite.problem}`), ['invite']);
      }
      const address = readAddress(values.address);
      if (!address) return refuse(context, addressProblem(values.address, t), ['address']);
      return { kind: 'join', code: invite.code, address };
    });
}

export const accountFormSchema = createAccountSchema
  .omit({ inviteCode: true })
  .extend({ username: typedUsername.pipe(createAccountSchema.shape.username) });

export function signInFormSchema(t: TFunction): z.ZodType<SignInValues, SignInValues> {
  return signInSchema.extend({
    address: z
      .string()
      .transform((text, context) => readAddress(text) ?? refuse(context, addressProblem(text, t))),
    username: typedUsername.pipe(signInSchema.shape.username),
  });
}
