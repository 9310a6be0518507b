import type { Conversation } from '@porchlight/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components';
import { describeError, useClient, useIsOffline } from '../../../shared/services';
import { receiveConversation, useConversations } from '../../conversations';
import { findDm } from '../services/findDm';

interface DmOpener {
  open: () => void;
  /** False while offline, unless the phone already has this DM. */
  canOpen: boolean;
  isOpening: boolean;
}

/** `onReady` is not called if the member has left the screen by the time the server answers. */
export function useOpenDm(buddyIds: string[], onReady: (conversationId: string) => void): DmOpener {
  const { t } = useTranslation();
  const client = useClient();
  const toast = useToast();
  const isOffline = useIsOffline();
  const known = findDm(useConversations().data ?? [], [client.userId, ...buddyIds]);
  const creation = useMutation({
    mutationFn: () =>
      client.api.post<Conversation>('/conversations', { kind: 'dm', memberIds: buddyIds }),
    onSuccess: (conversation) => receiveConversation(client, conversation),
    onError: (error) => toast.error(describeError(error, t)),
  });

  function open(): void {
    if (known) onReady(known.id);
    else creation.mutate(undefined, { onSuccess: ({ id }) => onReady(id) });
  }

  return { open, canOpen: known !== undefined || !isOffline, isOpening: creation.isPending };
}
