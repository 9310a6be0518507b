import type { Conversation, UpdateRoomRequest } from '@porchlight/contract';
import type { Client } from '../../../shared/services';
import { receiveConversation } from '../../conversations';

export async function createRoom(client: Client, name: string): Promise<void> {
  const room = await client.api.post<Conversation>('/conversations', { kind: 'room', name });
  receiveConversation(client, room);
}

export async function updateRoom(
  client: Client,
  roomId: string,
  change: UpdateRoomRequest,
): Promise<void> {
  const room = await client.api.patch<Conversation>(`/conversations/${roomId}`, change);
  receiveConversation(client, room);
}
