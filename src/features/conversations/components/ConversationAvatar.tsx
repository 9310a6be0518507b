import type { ReactElement } from 'react';
import { AvatarPair, RoomTile } from '../../../shared/components';
import { useClient } from '../../../shared/services';
import { MemberAvatar } from '../../members';
import { useConversation } from '../hooks/useConversations';
import { useBuddiesOf } from '../hooks/useTitles';

/** 48 across: a room's tile, or the other people in a DM. */
export function ConversationAvatar({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const { userId } = useClient();
  const buddiesOf = useBuddiesOf();
  const conversation = useConversation(conversationId);
  if (!conversation) return null;
  if (conversation.name !== null) return <RoomTile name={conversation.name} />;

  const [first = userId, second] = [...buddiesOf(conversation), ...conversation.formerMemberIds];
  if (!second) return <MemberAvatar userId={first} size={48} />;
  return (
    <AvatarPair>
      <MemberAvatar userId={first} size={32} />
      <MemberAvatar userId={second} size={32} />
    </AvatarPair>
  );
}
