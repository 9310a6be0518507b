import type { TFunction } from 'i18next';
import { RequestError, isRefusal } from '../../../shared/services';
import type { Failure, Write } from './entries';

/** A change that is made, or whose message is gone, leaves nothing to do or to tell the member. */
export function isMoot(write: Write, error: unknown): boolean {
  return write.kind !== 'send' && isRefusal(error, 'not_found', 'deleted', 'already_counted');
}

/** After no answer, or a gateway's 502 or 504, the server may still be working on a request. */
export function wasTurnedAway(error: unknown): boolean {
  return error instanceof RequestError && error.status !== null && error.status <= 500;
}

/** The failure, if this error is one that waiting cannot heal. */
export function lastingFailureOf(error: unknown): Failure | null {
  if (!(error instanceof RequestError)) return null;
  if (!error.refusal) return error.status === 413 ? { cause: 'tooLarge' } : null;
  if (isRefusal(error, 'unauthorized', 'too_often', 'unavailable', 'internal')) return null;
  return { cause: 'refused', reason: error.refusal.message };
}

export function describeFailure(
  kind: Exclude<Write['kind'], 'read'>,
  failure: Failure,
  t: TFunction,
): string {
  if (failure.cause === 'expired') return t(`outbox.expired.${kind}`);
  if (failure.cause === 'fileGone') return t('outbox.fileGone');
  const reason = failure.cause === 'refused' ? failure.reason : t('errors.tooLarge');
  return t(`outbox.refused.${kind}`, { reason });
}
