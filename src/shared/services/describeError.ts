import type { TFunction } from 'i18next';
import { ApiError } from './ApiError';

/** Why something failed, in a sentence for the member. */
export function describeError(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) return t('errors.onThisPhone');
  if (error.refusal) return error.refusal.message;
  if (error.status === 413) return t('errors.tooLarge');
  return t(error.status === null ? 'errors.noAnswer' : 'errors.serverDown');
}
