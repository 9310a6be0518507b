import type { CallList } from '@porchlight/contract';
import { Router } from 'express';
import { idParameter } from '../../middlewares/idParameter';
import type { Needs } from '../../services';

export function voiceRouter({ voice }: Needs<'voice'>): Router {
  return Router()
    .get('/calls', (request, response) => {
      response.json({ calls: voice.list(request.viewer) } satisfies CallList);
    })
    .post('/conversations/:id/call-token', async (request, response) => {
      response.status(201).json(await voice.issueToken(request.viewer, idParameter(request)));
    });
}
