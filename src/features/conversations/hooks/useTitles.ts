import { useTranslation } from 'react-i18next';
import { useClient } from '../../../shared/services';
import { compareNames } from '../../../shared/utils/compareNames';
import { useMembers, useNameOf } from '../../members';
import type { ConversationDetails } from '../services/details';
import { useConversation } from './useConversations';

/** The ids of the other people in a DM, in the order of their names. */
export function useBuddiesOf(): (conversation: ConversationDetails) => string[] {
  const { userId } = useClient();
  const nameOf = useNameOf();
  return ({ memberIds }) =>
    memberIds
      .filter((id) => id !== userId)
      .sort((first, second) => compareNames(nameOf(first), nameOf(second)));
}

/** A room goes by its name, and a DM by the other people in it, then those who have left it. */
export function useTitleOf(): (conversation: ConversationDetails) => string {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const buddiesOf = useBuddiesOf();
  const { data: members } = useMembers();

  function formerNameOf(userId: string): string {
    const name = members?.find(({ id }) => id === userId)?.displayName;
    return name ? t('conversations.removedMember', { name }) : t('conversations.deletedAccount');
  }

  return (conversation) => {
    if (conversation.name !== null) return conversation.name;
    const names = buddiesOf(conversation).map(nameOf);
    return [...names, ...conversation.formerMemberIds.map(formerNameOf)].join(', ');
  };
}

/** Empty while the conversation is not known. */
export function useConversationTitle(conversationId: string | null): string {
  const conversation = useConversation(conversationId);
  const titleOf = useTitleOf();
  return conversation ? titleOf(conversation) : '';
}
