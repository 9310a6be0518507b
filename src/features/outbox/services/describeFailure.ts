import type { TFunction } from 'i18next';
import type { Failure, Write } from './entries';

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
