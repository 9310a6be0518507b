import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../features/auth';
import {
  Button,
  EmptyState,
  OverlayHost,
  Screen,
  useConfirm,
  useToast,
} from '../../shared/components';
import { describeError } from '../../shared/services';

/** Starting over is for a keychain or a saved value that will never be readable again. */
export function FailedStartScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const confirm = useConfirm();
  const toast = useToast();

  async function startOver(): Promise<void> {
    const isSure = await confirm({
      title: t('auth.failedStart.confirmTitle'),
      body: t('auth.failedStart.confirmBody'),
      confirmLabel: t('auth.failedStart.confirm'),
      danger: true,
    });
    if (isSure) await auth.signOut().catch((error) => toast.error(describeError(error, t)));
  }

  return (
    <>
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          iconTone="danger"
          title={t('auth.failedStart.title')}
          body={t('auth.failedStart.body')}
        >
          <Button label={t('common.tryAgain')} size="medium" onPress={onRetry} />
          <Button
            label={t('auth.failedStart.startOver')}
            variant="plain"
            size="medium"
            onPress={() => void startOver()}
          />
        </EmptyState>
      </Screen>
      <OverlayHost />
    </>
  );
}
