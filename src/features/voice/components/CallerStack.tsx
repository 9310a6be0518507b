import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AvatarStack } from '../../../shared/components';
import { MemberAvatar } from '../../members';

const ROOM_FOR_THREE = 375;

export function CallerStack({ userIds, size }: { userIds: string[]; size: number }): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <AvatarStack max={width < ROOM_FOR_THREE ? 2 : 3}>
      {userIds.map((userId) => (
        <MemberAvatar key={userId} userId={userId} size={size} />
      ))}
    </AvatarStack>
  );
}
