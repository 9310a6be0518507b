import { z } from 'zod';
import { emojiSchema } from './emoji';
import { MINUTE } from './limits';
import { lineSchema } from './values';

/** The app sends a heartbeat this often while in the foreground, and a last one as it leaves. */
export const HEARTBEAT_INTERVAL = MINUTE;

export const statusSchema = z.object({
  mode: z.enum(['auto', 'away'], 'The mode is "auto" or "away".'),
  text: lineSchema('a status', { min: 0, max: 80 }),
  emoji: emojiSchema.nullable(),
});
export type StatusRequest = z.infer<typeof statusSchema>;

export interface Status extends StatusRequest {
  /** Null for a member who has never set one. */
  updatedAt: string | null;
}

export const NO_STATUS: Status = { mode: 'auto', text: '', emoji: null, updatedAt: null };

export type PresenceState = 'around' | 'away' | 'offline';

export interface Presence {
  userId: string;
  state: PresenceState;
  inVoice: boolean;
  /** Null also when the call is in a DM that the viewer is not part of. */
  inVoiceRoomId: string | null;
  /** Null for a member who has never opened the app. */
  lastSeenAt: string | null;
  status: Status;
}

export interface PresenceList {
  presences: Presence[];
}

export interface PresenceFrame {
  type: 'presence';
  presence: Presence;
}
