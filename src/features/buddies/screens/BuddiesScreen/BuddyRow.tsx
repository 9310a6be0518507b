import type { User } from '@porchlight/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../../shared/components';
import { useConversationTitle } from '../../../conversations';
import { MemberAvatar } from '../../../members';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { usePresence } from '../../hooks/usePresence';
import { statusLine } from '../../services/groups';

/** Memoised, so that one member's change draws one row. What it cuts short, the profile shows. */
export const BuddyRow = memo(function BuddyRow({ buddy }: { buddy: User }): ReactElement {
  const { t } = useTranslation();
  const { group, status, callConversationId } = usePresence(buddy.id);
  const place = useConversationTitle(callConversationId);
  const openProfile = useOpenProfile(buddy.id);
  const line = statusLine(status);
  const state = group === 'unknown' ? '' : t(`buddies.groups.${group}`);
  return (
    <Touchable
      aria-label={[buddy.displayName, state, place, line].filter(Boolean).join(', ')}
      onPress={openProfile}
      className="flex-row items-center gap-3 px-5 py-3"
    >
      <View className={group === 'offline' ? 'opacity-50' : 'opacity-100'}>
        <MemberAvatar userId={buddy.id} />
      </View>
      <View className="flex-1">
        {/* The place drops under the name when both don't fit. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text numberOfLines={1} className="max-w-full">
            {buddy.displayName}
          </Text>
          {place ? <CallPlace name={place} /> : null}
        </View>
        {line ? (
          <Text variant="small" tone="hint" numberOfLines={2} className="self-start">
            {line}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
});

function CallPlace({ name }: { name: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name="volume-high" size={14} tone="live" />
      <Text variant="caption" tone="live" numberOfLines={1} className="shrink">
        {name}
      </Text>
    </View>
  );
}
