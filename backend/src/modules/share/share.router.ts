import { Router } from 'express';
import { renderPage } from '../../pages/renderPage';
import type { Needs } from '../../services';

/** The page from which a friend shares a computer's screen. Its script is in `backend/browser/`. */
export function openShareRouter({ server }: Needs<'server'>): Router {
  return Router().get('/share', async (_request, response) => {
    response.send(await renderPage('share', server, { title: 'Share your screen' }));
  });
}
