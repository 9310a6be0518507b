import { findMentions, type Message } from '@porchlight/contract';
import type { Needs } from '../../services';
import type { News } from './decidePush';

/** Turns what the other modules announce into news. */
export function followNews(
  { clock, conversationDirectory, events }: Needs<'clock' | 'conversationDirectory' | 'events'>,
  tell: (news: News) => void,
): void {
  function doneBy(userId: string, conversationId: string): Omit<News, 'kind'> {
    return {
      topicId: conversationId,
      senderId: userId,
      actorId: userId,
      happenedAt: clock.now(),
      isVisibleTo: conversationDirectory.audienceOf(conversationId),
    };
  }

  function tellOfMessage({ id, kind, senderId, conversationId, body, createdAt }: Message): void {
    if (kind === 'system' || senderId === null) return;
    // Written out in full: this is read for every member, and V8 reads a spread copy slowly.
    tell({
      kind: conversationDirectory.isRoom(conversationId) ? 'room' : 'dm',
      topicId: conversationId,
      messageId: id,
      senderId,
      actorId: senderId,
      happenedAt: Date.parse(createdAt),
      isVisibleTo: conversationDirectory.audienceOf(conversationId),
      mentionedUsernames: new Set(findMentions(body).map(({ username }) => username)),
    });
  }

  events.on('messageChanged', ({ type, message }) => {
    if (type === 'message.created') tellOfMessage(message);
  });
  events.on('pollClosed', ({ message: { id, senderId, conversationId }, closerId }) => {
    if (senderId === null) return;
    tell({
      ...doneBy(senderId, conversationId),
      kind: 'pollClosed',
      messageId: id,
      actorId: closerId,
    });
  });
  events.on('callStarted', ({ userId, conversationId }) =>
    tell({ ...doneBy(userId, conversationId), kind: 'voiceStarted' }),
  );
  events.on('knockSent', ({ id, fromId, toId }) =>
    tell({
      kind: 'knock',
      topicId: id,
      senderId: fromId,
      actorId: fromId,
      happenedAt: clock.now(),
      isVisibleTo: (userId) => userId === toId,
    }),
  );
}
