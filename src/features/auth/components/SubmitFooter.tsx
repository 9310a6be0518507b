import type { ReactElement } from 'react';
import { Button, InlineNotice } from '../../../shared/components';

interface SubmitFooterProps {
  label: string;
  /** A failure that belongs to no field. Beside the button, it is in view with the keyboard open. */
  error?: string;
  isSubmitting: boolean;
  onSubmit: () => void;
}

export function SubmitFooter({
  label,
  error,
  isSubmitting,
  onSubmit,
}: SubmitFooterProps): ReactElement {
  return (
    <>
      {error ? <InlineNotice kind="error" message={error} /> : null}
      <Button label={label} loading={isSubmitting} onPress={onSubmit} />
    </>
  );
}
