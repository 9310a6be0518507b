import type { Conversation } from '@porchlight/contract';

/** The DM that the server would give these people. A larger one that shrank to them is not it. */
export function findDm(conversations: Conversation[], userIds: string[]): Conversation | undefined {
  return conversations.find(
    ({ memberIds, formerMemberIds }) =>
      formerMemberIds.length === 0 &&
      memberIds.length === userIds.length &&
      userIds.every((id) => memberIds.includes(id)),
  );
}
