import { NO_STATUS, type Status } from '@porchlight/contract';
import { useStore } from 'zustand';
import { useIsOffline } from '../../../shared/services';
import { groupOf, type Group } from '../services/groups';
import { usePresences } from '../services/Presences';

interface ShownPresence {
  group: Group;
  status: Status;
  /** Where their call is, if they are in one that this member may join. */
  callConversationId: string | null;
}

export function useIsPresenceLive(): boolean {
  const isOffline = useIsOffline();
  return useStore(usePresences().store, (state) => state.isLoaded) && !isOffline;
}

export function usePresence(userId: string): ShownPresence {
  const presence = useStore(usePresences().store, (state) => state.byMember[userId]);
  const group = groupOf(presence, useIsPresenceLive());
  const callConversationId = presence && group === 'voice' ? presence.inVoiceRoomId : null;
  return { group, status: presence?.status ?? NO_STATUS, callConversationId };
}
