import { displayAddress } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import { describeError } from '../../../shared/services';
import { ConnectionError } from './findServer';

/** Why joining or signing in failed, in a sentence for the member. */
export function describeAuthError(error: unknown, t: TFunction): string {
  if (error instanceof ConnectionError) {
    return t(`auth.connection.${error.problem}`, { address: displayAddress(error.baseUrl) });
  }
  return describeError(error, t);
}
