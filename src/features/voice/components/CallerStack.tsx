import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AvatarStack } from '../../../shared/components';
import { MemberAvatar } from '../../members';

const ROOM_FOR_TWO = 250;
const ROOM_FOR_THREE = 375;

interface CallerStackProps {
  userIds: string[];
  size: number;
}

/** On a narrow phone or with large text, the faces give way to the words beside them. */
export function CallerStack({ userIds, size }: CallerStackProps): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  if (room < ROOM_FOR_TWO) return null;
  return (
    <AvatarStack max={room < ROOM_FOR_THREE ? 2 : 3}>
      {userIds.map((userId) => (
        <MemberAvatar key={userId} userId={userId} size={size} />
      ))}
    </AvatarStack>
  );
}
