import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { refusalOf } from '../../../shared/services';
import { describeAuthError } from '../services/describeAuthError';

export interface Submission {
  /** A failure that belongs to no field. */
  error?: string;
  isSubmitting: boolean;
  onSubmit: () => void;
}

/** Sends a valid form, once at a time, and shows a refusal on the field that the server names. */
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
    const field = refusalOf(error)?.field;
    const message = describeAuthError(error, t);
    form.setError(isField(field) ? field : 'root', { message }, { shouldFocus: true });
  }

  function onSubmit(): void {
    if (!isSubmitting) void form.handleSubmit((values) => send(values).catch(showFailure))();
  }

  return { error: errors.root?.message, isSubmitting, onSubmit };
}
