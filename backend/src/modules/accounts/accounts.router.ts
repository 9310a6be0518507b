import { createAccountSchema } from '@porchlight/contract';
import { Router, type RequestHandler } from 'express';
import { parse } from '../../middlewares/parse';
import type { Needs } from '../../services';

export function openAccountsRouter(
  { accounts }: Needs<'accounts'>,
  failureLimit: RequestHandler,
): Router {
  return Router().post('/accounts', failureLimit, async (request, response) => {
    response.status(201).json(await accounts.create(parse(createAccountSchema, request.body)));
  });
}
