import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isRefusal, refusalOf } from '../../../shared/services';
import { describeAuthError } from '../services/describeAuthError';
import { ConnectionError } from '../services/findServer';

export interface Submission {
  /** A failure that belongs to no field. */
  error?: string;
  isSubmitting: boolean;
  onSubmit: () => void;
}

function fieldAtFault(error: unknown): string | undefined {
  if (error instanceof ConnectionError) return 'address';
  return isRefusal(error, 'wrong_credentials') ? 'password' : refusalOf(error)?.field;
}

/** Sends a valid form, once at a time, and shows a failure on its field if the form has that. */
export function useSubmission<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  send: (values: Parsed) => Promise<void>,
): Submission {
  const { t } = useTranslation();
  const { errors, isSubmitting } = form.formState;

  function isField(name = ''): name is FieldPath<Values> {
    return name in form.getValues();
  }

  function showFailure(error: unknown): void {
    const field = fieldAtFault(error);
    const message = describeAuthError(error, t);
    form.setError(isField(field) ? field : 'root', { message }, { shouldFocus: true });
  }

  function onSubmit(): void {
    if (!isSubmitting) void form.handleSubmit((values) => send(values).catch(showFailure))();
  }

  return { error: errors.root?.message, isSubmitting, onSubmit };
}
