import type { Quote } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, Touchable } from '../../../../shared/components';
import { useQuoteText } from '../../../composer';
import { useSenderName } from '../../../members';

interface QuotedMessageProps {
  conversationId: string;
  quote: Quote;
  onJump: (messageId: string) => void;
  onLongPress: () => void;
}

export function QuotedMessage({
  conversationId,
  quote,
  onJump,
  onLongPress,
}: QuotedMessageProps): ReactElement {
  const { t } = useTranslation();
  const name = useSenderName(quote.senderId);
  const text = useQuoteText(conversationId, quote);
  return (
    <Touchable
      aria-label={t('messages.spokenQuote', { name, text })}
      accessibilityHint={t('messages.quoteHint')}
      onPress={() => onJump(quote.id)}
      onLongPress={onLongPress}
      className="justify-center rounded-lg border-l-[3px] border-action bg-page/30 px-2.5 py-1.5"
    >
      <Text variant="small" weight="medium" tone="action" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="small" tone="secondary" numberOfLines={1}>
        {text}
      </Text>
    </Touchable>
  );
}
