import { quoteOf, type Message } from '@porchlight/contract';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../shared/components';
import { hasUnsavedEdit, type Draft } from '../services/draft';
import { useDrafts } from '../services/Drafts';

interface DraftStarters {
  startReply: (message: Message) => Promise<void>;
  startEdit: (message: Message) => Promise<void>;
}

/** Points the conversation's composer at a message. */
export function useStartDraft(): DraftStarters {
  const { t } = useTranslation();
  const drafts = useDrafts();
  const confirm = useConfirm();

  function askToDiscardEdit(): Promise<boolean> {
    return confirm({
      title: t('composer.discardEdit.title'),
      body: t('composer.discardEdit.body'),
      confirmLabel: t('composer.discardEdit.confirm'),
      cancelLabel: t('composer.discardEdit.cancel'),
      danger: true,
    });
  }

  async function begin(conversationId: string, change: Partial<Draft>): Promise<void> {
    if (hasUnsavedEdit(drafts.of(conversationId)) && !(await askToDiscardEdit())) return;
    drafts.update(conversationId, change);
    drafts.begun.emit(conversationId);
  }

  return {
    startReply: (message) =>
      begin(message.conversationId, { replyTo: quoteOf(message), edit: null }),
    startEdit: (message) =>
      begin(message.conversationId, { edit: { original: quoteOf(message), text: message.body } }),
  };
}
