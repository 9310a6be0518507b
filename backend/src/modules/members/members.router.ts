import { Router } from 'express';
import type { Needs } from '../../services';

export function membersRouter({ memberDirectory }: Needs<'memberDirectory'>): Router {
  return Router().get('/members', (_request, response) => {
    response.json({ members: memberDirectory.all() });
  });
}
