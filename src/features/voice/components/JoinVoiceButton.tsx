import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PINNED_TEXT_GROWTH } from '../../../shared/components';
import { useIsOffline } from '../../../shared/services';
import { useConversationTitle } from '../../conversations';
import { useCall, useVoiceSession } from '../hooks/useCall';
import { useJoinVoice } from '../hooks/useJoinVoice';

const COMPACT = { size: 'small', maxFontSizeMultiplier: PINNED_TEXT_GROWTH } as const;
const FULL = { icon: 'volume-high', numberOfLines: 2 } as const;

interface JoinVoiceButtonProps {
  conversationId: string;
  /** One word, for a card that says which call it is. */
  compact?: boolean;
}

export function JoinVoiceButton({ conversationId, compact }: JoinVoiceButtonProps): ReactElement {
  const { t } = useTranslation();
  const join = useJoinVoice(conversationId);
  const title = useConversationTitle(conversationId);
  const isInside = useCall()?.conversationId === conversationId;
  const isLive = useVoiceSession(conversationId) !== undefined;
  const isOffline = useIsOffline();
  const shape = compact ? COMPACT : FULL;

  if (isOffline && !isInside) {
    return (
      <Button {...shape} label={t('common.offline')} aria-label={t('voice.offline')} disabled />
    );
  }
  const sentence = t(isInside ? 'voice.backTo' : 'voice.joinIn', { title });
  const word = t(isInside ? 'voice.open' : 'voice.join');
  return (
    <Button
      {...shape}
      label={compact ? word : sentence}
      aria-label={sentence}
      variant={isLive || isInside ? 'live' : 'quiet'}
      onPress={() => void join()}
    />
  );
}
