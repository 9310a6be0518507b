import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineNotice, OfflinePill } from '../../../shared/components';
import type { Submission } from '../hooks/useSubmission';

interface SubmitFooterProps extends Submission {
  label: string;
  danger?: boolean;
  isOffline?: boolean;
}

/** Beside the button, a failure is in view with the keyboard open. */
export function SubmitFooter({
  label,
  danger,
  isOffline,
  error,
  isSubmitting,
  onSubmit,
}: SubmitFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {isOffline && <OfflinePill message={t('settings.offline')} />}
      {error && !isOffline ? <InlineNotice kind="error" message={error} /> : null}
      <Button
        label={label}
        variant={danger ? 'danger' : 'action'}
        disabled={isOffline}
        loading={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
}
