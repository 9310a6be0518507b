import { changeNotificationPrefsSchema } from '@porchlight/contract';
import { Router } from 'express';
import { parse } from '../../middlewares/parse';
import type { Needs } from '../../services';

export function notificationsRouter({ notifications }: Needs<'notifications'>): Router {
  return Router()
    .get('/notification-prefs', (request, response) => {
      response.json(notifications.get(request.viewer));
    })
    .patch('/notification-prefs', async (request, response) => {
      const changes = parse(changeNotificationPrefsSchema, request.body);
      response.json(await notifications.change(request.viewer, changes));
    });
}
