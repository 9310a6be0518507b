import { MINUTE, type PresenceState, type Status } from '@porchlight/contract';

const AWAY_AFTER = 5 * MINUTE;
const OFFLINE_AFTER = 15 * MINUTE;

export interface Signs {
  /** The last heartbeat from any of the member's phones, or the end of their last call. */
  lastSeenAt: number | null;
  isInVoice: boolean;
  mode: Status['mode'];
}

interface Verdict {
  state: PresenceState;
  /** Milliseconds until silence alone changes the state, or null if it never will. */
  changesIn: number | null;
}

export function judgePresence({ lastSeenAt, isInVoice, mode }: Signs, now: number): Verdict {
  if (isInVoice) return { state: mode === 'away' ? 'away' : 'around', changesIn: null };

  const silence = lastSeenAt === null ? Infinity : Math.max(0, now - lastSeenAt);
  if (silence >= OFFLINE_AFTER) return { state: 'offline', changesIn: null };
  if (silence >= AWAY_AFTER || mode === 'away') {
    return { state: 'away', changesIn: OFFLINE_AFTER - silence };
  }
  return { state: 'around', changesIn: AWAY_AFTER - silence };
}
