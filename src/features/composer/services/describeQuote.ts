import type { Quote } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import { summarizeMessage } from '../../conversations';

/** The quoted message on one line. A quote carries only text, so it cannot say what else there was. */
export function describeQuote(quote: Quote, t: TFunction): string {
  const summary = summarizeMessage({ ...quote, attachments: [], poll: null }, t);
  return summary === '' ? t('composer.quoteWithoutText') : summary;
}
