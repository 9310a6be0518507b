import { changeRoleSchema } from '@porchlight/contract';
import { Router } from 'express';
import { requireHost } from '../../middlewares/authenticate';
import { idParameter } from '../../middlewares/idParameter';
import { parse } from '../../middlewares/parse';
import type { Needs } from '../../services';

export function membersRouter({
  memberDirectory,
  members,
}: Needs<'memberDirectory' | 'members'>): Router {
  return Router()
    .get('/members', (_request, response) => {
      response.json({ members: memberDirectory.all() });
    })
    .patch('/members/:id', async (request, response) => {
      requireHost(request.viewer);
      const { role } = parse(changeRoleSchema, request.body);
      response.json(await members.setRole(request.viewer, idParameter(request), role));
    })
    .delete('/members/:id', async (request, response) => {
      requireHost(request.viewer);
      await members.remove(request.viewer, idParameter(request));
      response.sendStatus(204);
    });
}
