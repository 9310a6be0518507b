import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useSheets } from '../../../shared/components';
import { useSubmission, type Submission } from '../../auth';

/** For a form in a sheet. Success closes that sheet, and never one that has taken its place. */
export function useSheetSubmission<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  send: (values: Parsed) => Promise<void>,
): Submission {
  const sheets = useSheets();
  const { isSubmitSuccessful } = form.formState;
  useEffect(() => {
    if (isSubmitSuccessful) void sheets.close();
  }, [isSubmitSuccessful, sheets]);
  return useSubmission(form, send);
}
