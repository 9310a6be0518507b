import type { Message, SendMessageRequest } from '@porchlight/contract';
import { refusalOf, type Client } from '../../../shared/services';
import { noteRead } from '../../conversations';
import type { History } from '../../history';
import type { Send, Write } from './entries';

async function send(client: Client, write: Send): Promise<Message> {
  const { conversationId, messageId: id, body, replyTo, poll } = write;
  const attachmentIds = write.files?.map((file) => file.id);
  const message: SendMessageRequest = { id, body, poll, attachmentIds, replyToId: replyTo?.id };
  try {
    return await client.api.post(`/conversations/${conversationId}/messages`, message);
  } catch (error) {
    if (!replyTo || refusalOf(error)?.field !== 'replyToId') throw error;
    // The quoted message was never sent, or a restore lost it. No retry would bring it back.
    return send(client, { ...write, replyTo: null });
  }
}

function request(client: Client, write: Exclude<Write, { kind: 'read' }>): Promise<Message> {
  const { api } = client;
  const path = `/messages/${write.messageId}`;
  switch (write.kind) {
    case 'send':
      return send(client, write);
    case 'edit':
      return api.patch(path, { body: write.body });
    case 'delete':
      return api.delete(path);
    case 'react': {
      const reactionPath = `${path}/reactions/${encodeURIComponent(write.emoji)}`;
      return write.isOn ? api.put(reactionPath) : api.delete(reactionPath);
    }
    case 'vote':
      return api.put(`${path}/vote`, { optionIndexes: write.optionIndexes });
  }
}

/** Makes one write on the server, and puts the outcome in the cache. */
export async function deliver(client: Client, history: History, write: Write): Promise<void> {
  if (write.kind !== 'read') return history.receive([await request(client, write)]);
  const { conversationId, messageId, readAt } = write;
  await client.api.put(`/conversations/${conversationId}/read`, { messageId });
  noteRead(client, conversationId, readAt);
}
