import { sql } from 'drizzle-orm';
import { Router } from 'express';
import { Refusal } from '../../errors';
import { renderPage } from '../../pages/renderPage';
import type { Needs } from '../../services';

export function openServerRouter({ database, server }: Needs<'database' | 'server'>): Router {
  return Router()
    .get('/', async (_request, response) => {
      const text = 'To come in, ask a friend here for an invite.';
      response.send(await renderPage('notice', server, { title: 'The light is on', text }));
    })
    .get('/server', (_request, response) => {
      response.json(server);
    })
    .get('/health', async (_request, response) => {
      await database.execute(sql`select 1`).catch(() => {
        throw new Refusal('unavailable', 'The server cannot reach its database.');
      });
      response.json({ status: 'ok' });
    });
}
