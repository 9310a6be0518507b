import { useStore } from 'zustand';
import { useIsOffline } from '../../../../shared/services';
import { useBuddies, useMembers } from '../../../members';
import { useIsPresenceLive } from '../../hooks/usePresence';
import { groupBuddies, type BuddySection } from '../../services/groups';
import { usePresences } from '../../services/Presences';

interface BuddySections {
  sections: BuddySection[];
  isLoading: boolean;
  error: unknown;
  retry: () => void;
}

/** Offline, the members that the phone has saved are enough. */
export function useBuddySections(): BuddySections {
  const presences = usePresences();
  const presence = useStore(presences.store);
  const members = useMembers();
  const buddies = useBuddies();
  const isLive = useIsPresenceLive();
  const lacksPresence = !useIsOffline() && !isLive;

  function retry(): void {
    if (!members.data) void members.refetch();
    void presences.load();
  }

  if (!members.data || lacksPresence) {
    const { error } = members.data ? presence : members;
    return { sections: [], isLoading: !error, error, retry };
  }
  return {
    sections: groupBuddies(buddies, presence.byMember, isLive),
    isLoading: false,
    error: null,
    retry,
  };
}
