import { hasRoomForReaction, LIMITS } from '@porchlight/contract';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../../shared/components';
import { describeError, useClient } from '../../../shared/services';
import { useDrafts } from '../../composer';
import { useMedia } from '../../media';
import { useOutbox, type Entry, type ShownMessage } from '../../outbox';
import { hasReacted } from '../services/abilities';

interface MessageWrites {
  setReaction: (emoji: string, isOn: boolean) => void;
  toggleReaction: (emoji: string) => void;
  askToDelete: () => void;
  retry: (entry: Entry) => void;
  discard: (entry: Entry) => void;
}

/** What a member can change about a message. Each goes through the outbox. */
export function useMessageWrites(message: ShownMessage): MessageWrites {
  const { t } = useTranslation();
  const { device, userId } = useClient();
  const outbox = useOutbox();
  const drafts = useDrafts();
  const { clips } = useMedia();
  const toast = useToast();
  const confirm = useConfirm();
  const target = { conversationId: message.conversationId, messageId: message.id };

  function reportIfUnsaved(saving: Promise<void>): void {
    saving.catch((error: unknown) => toast.error(describeError(error, t)));
  }

  function setReaction(emoji: string, isOn: boolean): void {
    if (!hasRoomForReaction(message, emoji)) {
      return toast.error(t('messages.reactions.full', { count: LIMITS.reactionsPerMessage }));
    }
    device.haptics.light();
    reportIfUnsaved(outbox.add({ kind: 'react', ...target, emoji, isOn }));
  }

  async function deleteIfSure(): Promise<void> {
    const isSure = await confirm({
      title: t('messages.confirmDelete.title'),
      body: t(`messages.confirmDelete.${message.localState ? 'unsentBody' : 'body'}`),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!isSure) return;
    void clips.silenceIfAmong(message.attachments);
    await outbox.add({ kind: 'delete', ...target });
    drafts.updateQuotes([{ id: message.id, senderId: userId, body: '', deleted: true }]);
  }

  return {
    setReaction,
    toggleReaction: (emoji) => setReaction(emoji, !hasReacted(message, emoji, userId)),
    askToDelete: () => reportIfUnsaved(deleteIfSure()),
    retry: (entry) => reportIfUnsaved(outbox.retry(entry)),
    discard: (entry) => reportIfUnsaved(outbox.discard(entry)),
  };
}
