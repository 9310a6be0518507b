import { mediaQuerySchema } from '@porchlight/contract';
import { Router } from 'express';
import { parse } from '../../middlewares/parse';
import type { Needs } from '../../services';

export function mediaRouter({ media }: Needs<'media'>): Router {
  return Router().get('/media', async (request, response) => {
    response.json(await media.page(request.viewer, parse(mediaQuerySchema, request.query)));
  });
}
