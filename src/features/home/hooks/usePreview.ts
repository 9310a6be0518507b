import type { Conversation } from '@porchlight/contract';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../shared/services';
import { summarizeMessage } from '../../conversations';
import { useMemberName } from '../../members';

/** The line under a conversation's name. It names the sender, unless the row already does. */
export function usePreview(conversation: Conversation): string {
  const { kind, memberIds, formerMemberIds, lastMessage } = conversation;
  const { t } = useTranslation();
  const { userId } = useClient();
  const senderName = useMemberName(lastMessage?.senderId ?? null);
  if (!lastMessage) return t('home.noMessages');

  const summary = summarizeMessage(lastMessage, t);
  if (lastMessage.deleted || lastMessage.poll) return summary;
  if (lastMessage.senderId === userId) {
    return t('home.preview', { sender: t('members.you'), summary });
  }
  const isWithOneBuddy = kind === 'dm' && memberIds.length + formerMemberIds.length === 2;
  return isWithOneBuddy ? summary : t('home.preview', { sender: senderName, summary });
}
