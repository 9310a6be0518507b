import type { Message } from '@porchlight/contract';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../../shared/components';
import { describeError, useClient } from '../../../shared/services';
import { useHistory } from '../../history';

/** Closing is not queued: hours later it would end a poll whose votes the member has not seen. */
export function useAskToClose({ id }: Message): () => Promise<void> {
  const { t } = useTranslation();
  const { api } = useClient();
  const history = useHistory();
  const confirm = useConfirm();
  const toast = useToast();
  return async () => {
    const isSure = await confirm({
      title: t('polls.close.title'),
      body: t('polls.close.body'),
      confirmLabel: t('polls.close.action'),
    });
    if (!isSure) return;
    try {
      history.receive([await api.post<Message>(`/messages/${id}/close-poll`)]);
    } catch (error) {
      toast.error(t('polls.close.failed', { reason: describeError(error, t) }));
    }
  };
}
