import { searchQuerySchema } from '@porchlight/contract';
import { Router } from 'express';
import { parse } from '../../middlewares/parse';
import type { Needs } from '../../services';

export function searchRouter({ search }: Needs<'search'>): Router {
  return Router().get('/search', async (request, response) => {
    const query = parse(searchQuerySchema, request.query);
    response.json(await search.page(request.viewer, query, () => request.socket.destroyed));
  });
}
