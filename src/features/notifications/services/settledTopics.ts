import { hasNewMessages, type Cancel, type Conversation } from '@porchlight/contract';
import { QueryObserver } from '@tanstack/react-query';
import type { Client } from '../../../shared/services';
import { conversationsQuery } from '../../conversations';
import type { Knocks } from '../../knocks';

// These follow what the phone knows, not frames, so they also see what it learns by catching up.

/** A conversation was read to its end, on this phone or another. */
export function onConversationRead(client: Client, listener: (id: string) => void): Cancel {
  const options = { ...conversationsQuery(client), enabled: false };
  const observer = new QueryObserver<Conversation[]>(client.cache.queries, options);
  let before = readTimesOf(observer.getCurrentResult().data);
  return observer.subscribe(({ data: conversations = [] }) => {
    for (const conversation of conversations) {
      const { id, lastReadAt } = conversation;
      const hasMoved = (before.get(id) ?? lastReadAt) !== lastReadAt;
      if (hasMoved && !hasNewMessages(conversation)) listener(id);
    }
    before = readTimesOf(conversations);
  });
}

function readTimesOf(conversations: Conversation[] = []): Map<string, string> {
  return new Map(conversations.map(({ id, lastReadAt }) => [id, lastReadAt]));
}

/** A knock was answered on any phone, or it expired, or its sender has left. */
export function onKnockOver({ store }: Knocks, listener: (id: string) => void): Cancel {
  return store.subscribe((book, previousBook) => {
    const openIds = openIdsIn(book);
    for (const id of openIdsIn(previousBook)) {
      if (!openIds.includes(id)) listener(id);
    }
  });
}

function openIdsIn({ knocks, replies }: ReturnType<Knocks['store']['getState']>): string[] {
  return knocks
    .filter(({ reply, isExpired }) => reply === 'none' && !isExpired)
    .map(({ id }) => id)
    .filter((id) => !replies.some((unconfirmed) => unconfirmed.id === id));
}
