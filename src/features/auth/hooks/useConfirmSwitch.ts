import type { Server } from '@porchlight/contract';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../shared/components';
import { useAuth } from '../services/Auth';

/** Asks before another account erases this phone's copy, where an outbox may be waiting. */
export function useConfirmSwitch(): (server: Server, username: string) => Promise<boolean> {
  const { t } = useTranslation();
  const auth = useAuth();
  const confirm = useConfirm();
  return async (server, username) => {
    const { owner } = auth;
    if (!owner) return true;
    if (owner.server.id === server.id && owner.username === username) return true;
    return confirm({
      title: t('auth.switchAccount.title'),
      body: t('auth.switchAccount.body', { name: owner.server.name, username: owner.username }),
      confirmLabel: t('auth.switchAccount.confirm'),
      danger: true,
    });
  };
}
