import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../basics/Text';
import { firstLetterOf } from './avatarLook';

/** A room's counterpart to an avatar: square, so that rooms and people differ at a glance. */
export function RoomTile({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden className="size-12 items-center justify-center rounded-card bg-field">
      <Text variant="heading" tone="action" allowFontScaling={false}>
        {firstLetterOf(name)}
      </Text>
    </View>
  );
}
