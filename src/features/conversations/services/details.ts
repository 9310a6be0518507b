import type { Conversation } from '@porchlight/contract';

/** What a conversation is, without what happens in it. No message changes these. */
export type ConversationDetails = Omit<
  Conversation,
  'lastMessage' | 'lastMessageAt' | 'lastReadAt'
>;

export function detailsOf(conversation: Conversation): ConversationDetails {
  const { id, kind, name, memberIds, formerMemberIds, archived } = conversation;
  return { id, kind, name, memberIds, formerMemberIds, archived };
}
