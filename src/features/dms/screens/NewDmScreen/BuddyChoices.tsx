import type { User } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  CheckMark,
  EmptyState,
  ErrorState,
  ListRow,
  SkeletonRows,
} from '../../../../shared/components';
import { describeError } from '../../../../shared/services';
import { MemberAvatar, useBuddies, useMembers } from '../../../members';
import { NoBuddies } from '../../components/NoBuddies';
import { matchBuddies } from '../../services/matchBuddies';

interface BuddyChoicesProps {
  query: string;
  pickedIds: string[];
  onToggle: (buddy: User) => void;
}

export function BuddyChoices({ query, pickedIds, onToggle }: BuddyChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { data: members, error, refetch } = useMembers();
  const buddies = useBuddies();
  const matches = matchBuddies(buddies, query);

  if (!members && error) {
    return <ErrorState cause={describeError(error, t)} onRetry={() => void refetch()} />;
  }
  if (!members) return <SkeletonRows />;
  if (buddies.length === 0) return <NoBuddies />;
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('dms.noMatch.title')}
        body={t('dms.noMatch.body')}
      />
    );
  }
  return (
    <View className="flex-1">
      <FlatList
        data={matches}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: buddy }) => (
          <ListRow
            role="checkbox"
            aria-checked={pickedIds.includes(buddy.id)}
            title={buddy.displayName}
            subtitle={`@${buddy.username}`}
            leading={<MemberAvatar userId={buddy.id} />}
            trailing={<CheckMark checked={pickedIds.includes(buddy.id)} />}
            onPress={() => onToggle(buddy)}
            className="px-5"
          />
        )}
      />
    </View>
  );
}
