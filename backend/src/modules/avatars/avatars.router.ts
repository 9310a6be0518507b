import { Router } from 'express';
import { idParameter } from '../../middlewares/idParameter';
import type { Needs } from '../../services';
import { receiveUpload } from '../attachments/http/receiveUpload';
import { sendStoredFile } from '../attachments/http/sendStoredFile';

export function avatarsRouter({ avatars, uploadArea }: Needs<'avatars' | 'uploadArea'>): Router {
  return Router()
    .post('/account/avatar', async (request, response) => {
      const member = await receiveUpload(uploadArea, request, response, (upload) =>
        avatars.set(request.viewer, upload),
      );
      response.json(member);
    })
    .delete('/account/avatar', async (request, response) => {
      response.json(await avatars.remove(request.viewer));
    })
    .get('/avatars/:id', async (request, response) => {
      await sendStoredFile(response, await avatars.file(idParameter(request)));
    });
}
