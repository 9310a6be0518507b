import { z } from 'zod';
import type { Conversation } from './conversations';
import { knockReplyFrameSchema, type KnockFrame } from './knocks';
import { SECOND } from './limits';
import type { User } from './members';
import type { Message } from './messages';
import { notificationPhoneFrameSchemas, type NotificationServerFrame } from './notifications';
import type { PresenceFrame } from './presence';
import { voicePhoneFrameSchemas, type VoiceServerFrame } from './voice';

export const KEEPALIVE_INTERVAL = 25 * SECOND;

/** Why the server closed a socket. */
export const CLOSE_CODES = {
  noHello: 4000,
  /** The token was refused or the session ended: refresh, then connect again. */
  unauthorized: 4001,
  removed: 4003,
  accountDeleted: 4004,
  /** The server is stopping or has lost its database: connect again later. */
  unavailable: 4013,
} as const;

export const MESSAGE_FRAME_TYPES = [
  'message.created',
  'message.edited',
  'message.deleted',
  'reaction',
  'vote',
  'poll.closed',
] as const;
export type MessageFrameType = (typeof MESSAGE_FRAME_TYPES)[number];

export interface MessageFrame {
  type: MessageFrameType;
  cursor: string;
  message: Message;
}

export type ServerFrame =
  | { type: 'ready'; cursor: string }
  | { type: 'keepalive' }
  /** Messages changed without a frame each: read `/changes` and the short lists again. */
  | { type: 'catch-up' }
  | MessageFrame
  | { type: 'member'; member: User }
  | { type: 'conversation'; conversation: Conversation }
  | PresenceFrame
  | KnockFrame
  | NotificationServerFrame
  | VoiceServerFrame;

export const phoneFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), accessToken: z.string() }),
  z.object({ type: z.literal('heartbeat') }),
  knockReplyFrameSchema,
  ...notificationPhoneFrameSchemas,
  ...voicePhoneFrameSchemas,
]);
export type PhoneFrame = z.infer<typeof phoneFrameSchema>;

/** The member of a union of frames that has this type. */
export type FrameOfType<Frame extends { type: string }, Type extends Frame['type']> = Frame & {
  type: Type;
};
