import { refreshSessionSchema, signInSchema } from '@porchlight/contract';
import { Router, type RequestHandler } from 'express';
import { parse } from '../../middlewares/parse';
import { limitWrongSignIns } from '../../middlewares/rateLimits';
import type { Needs } from '../../services';

export function openSessionsRouter(
  { accounts, clock, sessions }: Needs<'accounts' | 'clock' | 'sessions'>,
  failureLimit: RequestHandler,
): Router {
  return Router()
    .post('/sessions', failureLimit, limitWrongSignIns(clock), async (request, response) => {
      response.status(201).json(await accounts.signIn(parse(signInSchema, request.body)));
    })
    .post('/sessions/refresh', failureLimit, async (request, response) => {
      const { refreshToken } = parse(refreshSessionSchema, request.body);
      response.json({ session: await sessions.refresh(refreshToken) });
    });
}

export function sessionsRouter({ sessions }: Needs<'sessions'>): Router {
  return Router().delete('/sessions/current', async (request, response) => {
    await sessions.signOut(request.viewer);
    response.sendStatus(204);
  });
}
