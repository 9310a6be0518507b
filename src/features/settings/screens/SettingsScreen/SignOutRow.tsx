import { displayAddress } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, useConfirm, useToast } from '../../../../shared/components';
import { describeError, useClient, useServer } from '../../../../shared/services';
import { useAuth } from '../../../auth';
import { useOutbox, type Entry } from '../../../outbox';

/** What signing out would lose, if anything. Nobody misses a read marker. */
function describeLoss(entries: Entry[], t: TFunction): string | null {
  const count = entries.filter(({ kind }) => kind === 'send').length;
  if (count > 0) return t('settings.signOut.unsent', { count });
  return entries.some(({ kind }) => kind !== 'read') ? t('settings.signOut.unsaved') : null;
}

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { name } = useServer();
  const { api } = useClient();
  const auth = useAuth();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const toast = useToast();

  async function signOut(): Promise<void> {
    const loss = describeLoss(outbox.store.getState().entries, t);
    const isSure = await confirm({
      title: t('settings.signOut.title', { name }),
      body: loss ?? t('settings.signOut.body', { address: displayAddress(api.baseUrl) }),
      confirmLabel: t(loss ? 'settings.signOut.anyway' : 'settings.signOut.label'),
      danger: true,
    });
    if (!isSure) return;
    await auth.signOut().catch((error: unknown) => toast.error(describeError(error, t)));
  }

  return (
    <ListRow
      icon="log-out-outline"
      title={t('settings.signOut.label')}
      onPress={() => void signOut()}
    />
  );
}
