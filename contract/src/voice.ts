/**
 * Calls: who is in them, and how a client connects to the server's relay.
 *
 * Who is in voice
 *   `GET /calls` answers a `CallList`. Read it whenever the socket is ready, and apply each
 *   `voice.session` frame after that. A DM's call reaches its members alone.
 *
 * Connecting (`CallLink` does all of this, and mends a broken connection)
 *   1. `POST /conversations/:id/call-token` answers 201 with a `CallToken`. It refuses with 404
 *      `not_found`, 409 `read_only` or 409 `call_full`.
 *   2. The client sends `call.connect` with the token and an id of its own choice.
 *   3. The server sends `call.offer`, which holds all its candidates.
 *   4. The client sends `call.answer`. It sends no candidates, and needs no STUN or TURN server.
 *   5. Once WebRTC has connected, the member is a participant.
 *   The client ends a connection with `call.leave`. The server refuses or ends one with
 *   `call.closed`. A connection belongs to the session, so it outlives a dropped socket.
 */
import { z } from 'zod';
import { idSchema } from './values';

export const CALL_CAPACITY = 25;
export const CALL_FULL_MESSAGE = `This call is full. It holds ${CALL_CAPACITY} people.`;

/** In an offer, the mid of the one track that the client sends. It receives all the others. */
export const UPLINK_MID = 'up';

const MAX_SDP_LENGTH = 16_000;

export interface VoiceSession {
  conversationId: string;
  /** In the order they came, the sharer too. Empty in the frame that tells of a call's end. */
  participantIds: string[];
  /** Those who are muted, only listen, or only share a screen. */
  mutedIds: string[];
  sharerId: string | null;
  startedAt: string;
}

export interface CallList {
  calls: VoiceSession[];
}

/** Good for one connection, by the session that asked, to one conversation's call. */
export interface CallToken {
  token: string;
  expiresAt: string;
}

/**
 * What a connection is for. A member has at most one of each.
 * - `voice` sends a microphone, if there is one, and receives four tracks of current speakers.
 * - `share` sends a screen.
 * - `watch` receives the shared screen. Keep one only while the session has a `sharerId` and this
 *   client's `voice` is connected, and make a new one when either comes back.
 */
const callRoleSchema = z.enum(['voice', 'share', 'watch']);
export type CallRole = z.infer<typeof callRoleSchema>;

export type CallCloseReason =
  /** The connection broke, or the server knows neither it nor its token. Connect again. */
  | 'lost'
  | 'full'
  /** The member joined, or began to share, somewhere else. */
  | 'moved'
  /** The conversation became read-only, or the member's session ended. */
  | 'ended'
  /** For `share`: someone else is sharing. */
  | 'screen_taken'
  /** For `watch`: nobody is sharing, or the watcher is not in the call. */
  | 'sharing_ended';

/** The frames about one connection. Hand each to `CallLink.receive`. */
export type CallSignalFrame =
  | { type: 'call.offer'; connectionId: string; sdp: string }
  | { type: 'call.closed'; connectionId: string; reason: CallCloseReason };

export type VoiceServerFrame =
  | CallSignalFrame
  /** To everyone who sees the conversation, whenever its call starts, changes or ends. */
  | { type: 'voice.session'; session: VoiceSession }
  /** Everyone who is speaking now. It changes often, so only phones in the call get it. */
  | { type: 'voice.speaking'; conversationId: string; speakingIds: string[] };

export const voicePhoneFrameSchemas = [
  z.object({
    type: z.literal('call.connect'),
    connectionId: idSchema,
    token: z.string(),
    role: callRoleSchema,
    muted: z.boolean(),
    /** Mends a broken connection: notifies nobody, and never takes over from another device. */
    resuming: z.boolean(),
  }),
  z.object({
    type: z.literal('call.answer'),
    connectionId: idSchema,
    sdp: z.string().max(MAX_SDP_LENGTH),
  }),
  /**
   * Sent when muting changes, and after each `ready`. The server answers `call.closed` if it no
   * longer has the connection. `muted` only informs the others: the phone silences its own track.
   */
  z.object({ type: z.literal('call.state'), connectionId: idSchema, muted: z.boolean() }),
  z.object({ type: z.literal('call.leave'), connectionId: idSchema }),
] as const;
export type VoicePhoneFrame = z.infer<(typeof voicePhoneFrameSchemas)[number]>;
