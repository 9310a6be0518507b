import { sendKnockSchema } from '@porchlight/contract';
import { Router } from 'express';
import { parse } from '../../middlewares/parse';
import type { Needs } from '../../services';

export function knocksRouter({ knocks }: Needs<'knocks'>): Router {
  return Router()
    .get('/knocks', async (request, response) => {
      response.json(await knocks.list(request.viewer));
    })
    .post('/knocks', async (request, response) => {
      const { knock, isNew } = await knocks.send(
        request.viewer,
        parse(sendKnockSchema, request.body),
      );
      response.status(isNew ? 201 : 200).json(knock);
    });
}
