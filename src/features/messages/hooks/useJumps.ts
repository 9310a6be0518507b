import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '../../../shared/components';
import type { StackRoutes } from '../../../shared/navigation/routes';
import { describeError, useClient } from '../../../shared/services';
import { useHistory } from '../../history';
import { Jumps, type JumpState } from '../services/Jumps';

export interface JumpControls extends JumpState {
  /** The screen was opened at a message, and has not got there yet. */
  isOpening: boolean;
  toMessage: (messageId: string) => void;
  toNewest: () => void;
  noteHighlightDrawn: () => void;
}

/** Follows the route's `messageId`, each time that the screen is sent to one. */
export function useJumps(params: StackRoutes['Conversation']): JumpControls {
  const { t } = useTranslation();
  const client = useClient();
  const history = useHistory();
  const toast = useToast();
  const [jumps] = useState(() => new Jumps(client, history, params.conversationId));
  const [isOpening, setIsOpening] = useState(Boolean(params.messageId));

  // Every row is given this, and would render again if it changed.
  const toMessage = useCallback(
    (messageId: string) => {
      jumps
        .toMessage(messageId)
        .then((obstacle) => obstacle && toast.show(t(`messages.jump.${obstacle}`)))
        .catch((error: unknown) => toast.error(describeError(error, t)))
        .finally(() => setIsOpening(false));
    },
    [jumps, t, toast],
  );

  useEffect(() => {
    if (params.messageId) toMessage(params.messageId);
    if (params.messageId === null) jumps.toNewest();
  }, [jumps, params, toMessage]);

  const { store, toNewest, noteHighlightDrawn } = jumps;
  return { ...useStore(store), isOpening, toMessage, toNewest, noteHighlightDrawn };
}
