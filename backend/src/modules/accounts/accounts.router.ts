import {
  changePasswordSchema,
  createAccountSchema,
  deleteAccountSchema,
  updateProfileSchema,
} from '@porchlight/contract';
import { Router, type RequestHandler } from 'express';
import { parse } from '../../middlewares/parse';
import { limitWrongPasswords } from '../../middlewares/rateLimits';
import type { Needs } from '../../services';

export function openAccountsRouter(
  { accounts }: Needs<'accounts'>,
  failureLimit: RequestHandler,
): Router {
  return Router().post('/accounts', failureLimit, async (request, response) => {
    response.status(201).json(await accounts.create(parse(createAccountSchema, request.body)));
  });
}

export function accountsRouter({
  clock,
  members,
  passwords,
}: Needs<'clock' | 'members' | 'passwords'>): Router {
  const guessLimit = limitWrongPasswords(clock);
  return Router()
    .patch('/account', async (request, response) => {
      const { displayName } = parse(updateProfileSchema, request.body);
      response.json(await members.rename(request.viewer, displayName));
    })
    .put('/account/password', guessLimit, async (request, response) => {
      await passwords.change(request.viewer, parse(changePasswordSchema, request.body));
      response.sendStatus(204);
    })
    .delete('/account', guessLimit, async (request, response) => {
      const { password } = parse(deleteAccountSchema, request.body);
      await passwords.requireRight(request.viewer, password, 'password');
      await members.deleteAccount(request.viewer);
      response.sendStatus(204);
    });
}
