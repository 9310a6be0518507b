import type { ReactElement } from 'react';
import { Avatar } from '../../../shared/components';
import { useMemberName } from '../hooks/useMembers';

interface MemberAvatarProps {
  userId: string;
  size?: number;
}

export function MemberAvatar({ userId, size }: MemberAvatarProps): ReactElement {
  return <Avatar userId={userId} name={useMemberName(userId)} size={size} />;
}
