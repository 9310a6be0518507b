import type { Presence, Status, User } from '@porchlight/contract';
import type { PresenceByMember } from './Presences';

const GROUPS = ['voice', 'around', 'away', 'offline', 'unknown'] as const;

/** Everyone is `unknown` while this phone has no fresh word from the server. */
export type Group = (typeof GROUPS)[number];

export interface BuddySection {
  key: Group;
  data: User[];
}

export function groupOf(presence: Presence | undefined, isLive: boolean): Group {
  if (!isLive) return 'unknown';
  // A newcomer has none until their first heartbeat.
  if (!presence) return 'offline';
  return presence.inVoice ? 'voice' : presence.state;
}

export function groupBuddies(
  buddies: User[],
  byMember: PresenceByMember,
  isLive: boolean,
): BuddySection[] {
  return GROUPS.map((key) => ({
    key,
    data: buddies.filter(({ id }) => groupOf(byMember[id], isLive) === key),
  })).filter(({ data }) => data.length > 0);
}

/** Empty if the member has set neither an emoji nor a text. */
export function statusLine({ emoji, text }: Status): string {
  return [emoji, text].filter(Boolean).join(' ');
}
