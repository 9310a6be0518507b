import type { Server } from '@porchlight/contract';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../shared/components';
import { useAuthState } from './useAuthState';

/** After a forced sign-out the outbox still waits, so it asks before another account erases that. */
export function useConfirmSwitch(): (server: Server, username: string) => Promise<boolean> {
  const { t } = useTranslation();
  const state = useAuthState();
  const confirm = useConfirm();
  return async (server, username) => {
    if (state.status !== 'expired') return true;
    const owner = state.account;
    if (owner.server.id === server.id && owner.username === username) return true;
    return confirm({
      title: t('auth.switchAccount.title'),
      body: t('auth.switchAccount.body', { name: owner.server.name, username: owner.username }),
      confirmLabel: t('auth.switchAccount.confirm'),
      danger: true,
    });
  };
}
