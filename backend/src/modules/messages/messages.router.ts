import {
  changesQuerySchema,
  editMessageSchema,
  pageQuerySchema,
  sendMessageSchema,
} from '@porchlight/contract';
import { Router } from 'express';
import { idParameter } from '../../middlewares/idParameter';
import { parse } from '../../middlewares/parse';
import type { Needs } from '../../services';

export function messagesRouter({
  history,
  messages,
  sending,
}: Needs<'history' | 'messages' | 'sending'>): Router {
  return Router()
    .post('/conversations/:id/messages', async (request, response) => {
      const wanted = parse(sendMessageSchema, request.body);
      const { message, isNew } = await sending.send(request.viewer, idParameter(request), wanted);
      response.status(isNew ? 201 : 200).json(message);
    })
    .get('/conversations/:id/messages', async (request, response) => {
      const query = parse(pageQuerySchema, request.query);
      response.json(await history.page(request.viewer, idParameter(request), query));
    })
    .patch('/messages/:id', async (request, response) => {
      const { body } = parse(editMessageSchema, request.body);
      response.json(await messages.edit(request.viewer, idParameter(request), body));
    })
    .delete('/messages/:id', async (request, response) => {
      response.json(await messages.delete(request.viewer, idParameter(request)));
    })
    .get('/changes', async (request, response) => {
      const { since } = parse(changesQuerySchema, request.query);
      response.json(await history.changes(request.viewer, since));
    });
}
