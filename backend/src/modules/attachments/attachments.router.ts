import { uploadFieldsSchema } from '@porchlight/contract';
import { Router } from 'express';
import { idParameter } from '../../middlewares/idParameter';
import { parse } from '../../middlewares/parse';
import type { Needs } from '../../services';
import { receiveUpload } from './http/receiveUpload';
import { sendStoredFile } from './http/sendStoredFile';

export function attachmentsRouter({
  attachments,
  uploadArea,
}: Needs<'attachments' | 'uploadArea'>): Router {
  return Router()
    .post('/attachments', async (request, response) => {
      const { attachment, isNew } = await receiveUpload(uploadArea, request, response, (upload) =>
        attachments.add(request.viewer, upload, parse(uploadFieldsSchema, upload.fields)),
      );
      response.status(isNew ? 201 : 200).json(attachment);
    })
    .get('/attachments/:id', async (request, response) => {
      const storageKey = idParameter(request);
      await sendStoredFile(response, await attachments.fileSeenBy(request.viewer, storageKey));
    });
}
