import type { Quote } from '@porchlight/contract';
import type { TFunction } from 'i18next';

/** The quoted message on one line. */
export function describeQuote({ body, deleted }: Quote, t: TFunction): string {
  if (deleted) return t('composer.quote.deleted');
  return body === '' ? t('composer.quote.withoutText') : body.replace(/\s+/g, ' ');
}
