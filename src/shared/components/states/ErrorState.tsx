import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** What went wrong, in a member's words. */
  cause: string;
  onRetry: () => void;
}

export function ErrorState({ title, cause, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(cause);
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconTone="danger"
      title={title ?? t('common.loadFailed')}
      body={cause}
    >
      <Button label={t('common.tryAgain')} size="medium" onPress={() => onRetry()} />
    </EmptyState>
  );
}
