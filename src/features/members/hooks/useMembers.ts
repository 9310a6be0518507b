import type { User } from '@porchlight/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../shared/services';
import { compareNames } from '../../../shared/utils/compareNames';
import { membersQuery } from '../services/membersCache';

/** Everyone, removed members too. */
export function useMembers(): UseQueryResult<User[]> {
  return useQuery(membersQuery(useClient()));
}

/** The other members who are still here, in the order of their names. */
export function useBuddies(): User[] {
  const { userId } = useClient();
  const { data: members } = useMembers();
  return useMemo(
    () =>
      (members ?? [])
        .filter(({ id, removed }) => id !== userId && !removed)
        .sort((first, second) => compareNames(first.displayName, second.displayName)),
    [members, userId],
  );
}

/** It renders again only when this one member changes. */
export function useMember(userId: string | null): User | undefined {
  const select = (members: User[]): User | undefined => members.find(({ id }) => id === userId);
  return useQuery({ ...membersQuery(useClient()), select, structuralSharing: true }).data;
}

export function useSelf(): User | undefined {
  return useMember(useClient().userId);
}

export function useMemberName(userId: string | null): string {
  const { t } = useTranslation();
  return useMember(userId)?.displayName ?? t('members.unknown');
}

/** A member's name, or "You". */
export function useSenderName(senderId: string | null): string {
  const { t } = useTranslation();
  const name = useMemberName(senderId);
  return senderId === useClient().userId ? t('members.you') : name;
}

/** For naming several members at once. */
export function useNameOf(): (userId: string | null) => string {
  const { t } = useTranslation();
  const { data: members } = useMembers();
  return (userId) => members?.find(({ id }) => id === userId)?.displayName ?? t('members.unknown');
}
