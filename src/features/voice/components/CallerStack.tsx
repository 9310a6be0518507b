import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AvatarStack } from '../../../shared/components';
import { useIsCramped } from '../../../shared/hooks/useIsCramped';
import { MemberAvatar } from '../../members';

/** In points of normal-sized text. */
const WIDTH_FOR_THREE = 375;

interface CallerStackProps {
  userIds: string[];
  size: number;
}

/** On a narrow phone or with large text, the faces give way to the words beside them. */
export function CallerStack({ userIds, size }: CallerStackProps): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  if (useIsCramped()) return null;
  return (
    <AvatarStack max={width / fontScale < WIDTH_FOR_THREE ? 2 : 3}>
      {userIds.map((userId) => (
        <MemberAvatar key={userId} userId={userId} size={size} />
      ))}
    </AvatarStack>
  );
}
