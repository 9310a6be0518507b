import type { ReactElement } from 'react';
import { Avatar, Picture } from '../../../shared/components';
import { useMember, useMemberName } from '../hooks/useMembers';

interface MemberAvatarProps {
  userId: string;
  size?: number;
}

export function MemberAvatar({ userId, size }: MemberAvatarProps): ReactElement {
  // Only the key is used, so that the token goes to no address but the one the member signed in at.
  const photoKey = useMember(userId)?.avatarUrl?.split('/').at(-1);
  return (
    <Avatar userId={userId} name={useMemberName(userId)} size={size}>
      {photoKey ? <Picture key={photoKey} address={{ route: `/avatars/${photoKey}` }} /> : null}
    </Avatar>
  );
}
