import { z } from 'zod';
import { LIMITS } from './limits';
import type { Message } from './messages';
import { idSchema, lineSchema } from './values';

export interface Conversation {
  id: string;
  kind: 'room' | 'dm';
  /** Null for a DM. */
  name: string | null;
  /** A DM's members, the viewer too. Empty for a room, which is open to everyone. */
  memberIds: string[];
  /** Who has left a DM. Those who remain get another when they start one. */
  formerMemberIds: string[];
  archived: boolean;
  lastMessageAt: string;
  lastReadAt: string;
  /** The newest message that somebody wrote. System messages are not activity. */
  lastMessage: Message | null;
}

export interface ConversationList {
  conversations: Conversation[];
}

export const roomNameSchema = lineSchema('a name for the room', LIMITS.roomName);

const { min, max } = LIMITS.dmBuddies;
const BUDDY_COUNT = `Pick ${min} to ${max} buddies.`;

export const createConversationSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: z.literal('room'), name: roomNameSchema }),
    z.object({
      kind: z.literal('dm'),
      memberIds: z.array(idSchema, BUDDY_COUNT).min(min, BUDDY_COUNT).max(max, BUDDY_COUNT),
    }),
  ],
  'The kind is "room" or "dm".',
);

export const updateRoomSchema = z.object({
  name: roomNameSchema.optional(),
  archived: z.boolean('This must be true or false.').optional(),
});
export type UpdateRoomRequest = z.infer<typeof updateRoomSchema>;

export const markReadSchema = z.object({ messageId: idSchema });

/** The only cue that Porchlight gives: such a conversation's name is bold. */
export function hasNewMessages({ lastMessageAt, lastReadAt }: Conversation): boolean {
  return Date.parse(lastMessageAt) > Date.parse(lastReadAt);
}

/** An archived room, or a DM that everyone else has left. Deleting still works in both. */
export function isReadOnly({
  kind,
  archived,
  memberIds,
}: Pick<Conversation, 'kind' | 'archived' | 'memberIds'>): boolean {
  return archived || (kind === 'dm' && memberIds.length < 2);
}

/** Sorts the latest activity first. */
export function byLatestActivity(first: Conversation, second: Conversation): number {
  return Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt);
}
