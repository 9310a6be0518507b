import type { Quote } from '@porchlight/contract';
import { useTranslation } from 'react-i18next';
import { summarizeMessage } from '../../conversations';
import { useHistory } from '../../history';

/**
 * The quoted message on one line. A quote carries only text, so what else there was can be said
 * only if the phone holds that message.
 */
export function useQuoteText(conversationId: string, quote: Quote | null): string {
  const { t } = useTranslation();
  const history = useHistory();
  if (!quote) return '';
  const text = summarizeMessage({ ...quote, attachments: [], poll: null }, t);
  if (text !== '') return text;
  const held = history.timelineAt({ conversationId })?.messages.find(({ id }) => id === quote.id);
  return held ? summarizeMessage(held, t) : t('composer.quoteWithoutText');
}
