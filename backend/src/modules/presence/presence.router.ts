import { statusSchema } from '@porchlight/contract';
import { Router } from 'express';
import { parse } from '../../middlewares/parse';
import type { Needs } from '../../services';

export function presenceRouter({ presence }: Needs<'presence'>): Router {
  return Router()
    .get('/presence', (request, response) => {
      response.json({ presences: presence.list(request.viewer) });
    })
    .put('/status', async (request, response) => {
      response.json(await presence.setStatus(request.viewer, parse(statusSchema, request.body)));
    });
}
