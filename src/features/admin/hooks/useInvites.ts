import type { Invite } from '@porchlight/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useClient } from '../../../shared/services';
import { invitesQuery } from '../services/invites';

/** Invites have no frame of their own, but a member who joins or leaves may have changed one. */
const FRAMES_TO_FOLLOW = ['ready', 'member', 'catch-up'] as const;

export function useInvites(): UseQueryResult<Invite[]> {
  const client = useClient();
  const invites = useQuery({ ...invitesQuery(client), refetchOnMount: 'always' });
  const { refetch } = invites;

  useEffect(() => {
    const subscriptions = FRAMES_TO_FOLLOW.map((type) =>
      client.socket.on(type, () => void refetch()),
    );
    return () => {
      for (const cancel of subscriptions) cancel();
    };
  }, [client, refetch]);

  return invites;
}
