import type { Message, Poll } from '@porchlight/contract';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components';
import { describeError, useClient } from '../../../shared/services';
import { useOutbox } from '../../outbox';
import { choicesAfterTap } from '../services/choicesAfterTap';

export function useVote({ id, conversationId }: Message, poll: Poll): (tapped: number) => void {
  const { t } = useTranslation();
  const { device, userId } = useClient();
  const outbox = useOutbox();
  const toast = useToast();
  return (tapped) => {
    device.haptics.light();
    const optionIndexes = choicesAfterTap(poll, userId, tapped);
    outbox
      .add({ kind: 'vote', conversationId, messageId: id, optionIndexes })
      .catch((error: unknown) => toast.error(describeError(error, t)));
  };
}
