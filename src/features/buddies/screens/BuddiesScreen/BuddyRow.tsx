import type { User } from '@porchlight/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListRow, Text } from '../../../../shared/components';
import { useConversationTitle } from '../../../conversations';
import { MemberAvatar } from '../../../members';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { usePresence } from '../../hooks/usePresence';
import { statusLine } from '../../services/groups';

/** Memoised, so that one member's change draws one row. */
export const BuddyRow = memo(function BuddyRow({ buddy }: { buddy: User }): ReactElement {
  const { t } = useTranslation();
  const { group, status, callConversationId } = usePresence(buddy.id);
  const place = useConversationTitle(callConversationId);
  const openProfile = useOpenProfile(buddy.id);
  const line = statusLine(status);
  const state = group === 'unknown' ? '' : t(`buddies.groups.${group}`);
  return (
    <ListRow
      aria-label={[buddy.displayName, state, place, line].filter(Boolean).join(', ')}
      title={buddy.displayName}
      subtitle={line}
      leading={
        <View className={group === 'offline' ? 'opacity-50' : 'opacity-100'}>
          <MemberAvatar userId={buddy.id} />
        </View>
      }
      trailing={place ? <CallPlace name={place} /> : null}
      onPress={openProfile}
      className="px-5"
    />
  );
});

function CallPlace({ name }: { name: string }): ReactElement {
  return (
    <View className="max-w-[35%] flex-row items-center gap-1.5">
      <Icon name="volume-high" size={14} tone="live" />
      <Text variant="caption" tone="live" numberOfLines={1} className="shrink">
        {name}
      </Text>
    </View>
  );
}
