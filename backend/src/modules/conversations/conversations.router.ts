import { createConversationSchema, markReadSchema, updateRoomSchema } from '@porchlight/contract';
import { Router } from 'express';
import { requireHost } from '../../middlewares/authenticate';
import { idParameter } from '../../middlewares/idParameter';
import { parse } from '../../middlewares/parse';
import type { Needs } from '../../services';

export function conversationsRouter({
  conversationDirectory,
  conversations,
  dms,
  rooms,
}: Needs<'conversationDirectory' | 'conversations' | 'dms' | 'rooms'>): Router {
  return Router()
    .get('/conversations', async (request, response) => {
      response.json({ conversations: await conversations.list(request.viewer) });
    })
    .post('/conversations', async (request, response) => {
      const wanted = parse(createConversationSchema, request.body);
      if (wanted.kind === 'room') {
        requireHost(request.viewer);
        response.status(201).json(await rooms.create(request.viewer, wanted.name));
        return;
      }
      const { conversation, isNew } = await dms.open(request.viewer, wanted.memberIds);
      response.status(isNew ? 201 : 200).json(conversation);
    })
    .patch('/conversations/:id', async (request, response) => {
      // In this order, a DM answers 404 to every outsider, host or not.
      const { id } = conversationDirectory.seenBy(request.viewer.userId, idParameter(request));
      requireHost(request.viewer);
      response.json(await rooms.update(request.viewer, id, parse(updateRoomSchema, request.body)));
    })
    .put('/conversations/:id/read', async (request, response) => {
      const { messageId } = parse(markReadSchema, request.body);
      await conversations.markRead(request.viewer, idParameter(request), messageId);
      response.sendStatus(204);
    });
}
