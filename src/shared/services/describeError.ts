import type { TFunction } from 'i18next';
import { RequestError } from './RequestError';

/** Why something failed, in a sentence for the member. */
export function describeError(error: unknown, t: TFunction): string {
  if (!(error instanceof RequestError)) return t('errors.onThisPhone');
  if (error.refusal) return error.refusal.message;
  if (error.status === 413) return t('errors.tooLarge');
  return t(error.status === null ? 'errors.noAnswer' : 'errors.serverDown');
}
