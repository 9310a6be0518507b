import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SheetTitle, Text } from '../../../../shared/components';
import { MemberAvatar, useSenderName } from '../../../members';
import type { ShownMessage } from '../../../outbox';
import { useLiveMessage } from '../../hooks/useLiveMessage';

export function WhoReacted({ opened }: { opened: ShownMessage }): ReactElement {
  const { t } = useTranslation();
  const { reactions } = useLiveMessage(opened);
  const people = [...new Set(reactions.flatMap(({ userIds }) => userIds))];

  function emojisOf(userId: string): string[] {
    return reactions.filter(({ userIds }) => userIds.includes(userId)).map(({ emoji }) => emoji);
  }

  return (
    <View className="gap-3">
      <SheetTitle>{t('messages.actions.whoReacted')}</SheetTitle>
      {people.map((userId) => (
        <Person key={userId} userId={userId} emojis={emojisOf(userId)} />
      ))}
      {people.length === 0 && <Text tone="hint">{t('messages.reactions.none')}</Text>}
    </View>
  );
}

function Person({ userId, emojis }: { userId: string; emojis: string[] }): ReactElement {
  const name = useSenderName(userId);
  return (
    <View accessible className="flex-row items-center gap-3">
      <MemberAvatar userId={userId} size={40} />
      <Text className="flex-1">{name}</Text>
      <Text variant="heading" weight="regular" className="max-w-[45%] text-right">
        {emojis.join(' ')}
      </Text>
    </View>
  );
}
