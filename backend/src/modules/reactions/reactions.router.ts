import { emojiSchema } from '@porchlight/contract';
import { Router } from 'express';
import { idParameter } from '../../middlewares/idParameter';
import { parse } from '../../middlewares/parse';
import type { Needs } from '../../services';

export function reactionsRouter({ reactions }: Needs<'reactions'>): Router {
  return Router()
    .put('/messages/:id/reactions/:emoji', async (request, response) => {
      const emoji = parse(emojiSchema, request.params.emoji);
      response.json(await reactions.add(request.viewer, idParameter(request), emoji));
    })
    .delete('/messages/:id/reactions/:emoji', async (request, response) => {
      const emoji = parse(emojiSchema, request.params.emoji);
      response.json(await reactions.remove(request.viewer, idParameter(request), emoji));
    });
}
