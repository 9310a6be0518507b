import { voteSchema } from '@porchlight/contract';
import { Router } from 'express';
import { idParameter } from '../../middlewares/idParameter';
import { parse } from '../../middlewares/parse';
import type { Needs } from '../../services';

export function pollsRouter({ polls }: Needs<'polls'>): Router {
  return Router()
    .put('/messages/:id/vote', async (request, response) => {
      const { optionIndexes } = parse(voteSchema, request.body);
      response.json(await polls.vote(request.viewer, idParameter(request), optionIndexes));
    })
    .post('/messages/:id/close-poll', async (request, response) => {
      response.json(await polls.close(request.viewer, idParameter(request)));
    });
}
