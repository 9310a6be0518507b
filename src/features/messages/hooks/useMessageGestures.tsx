import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import { useSheets, useToast } from '../../../shared/components';
import { useClient } from '../../../shared/services';
import { formatClockTime } from '../../../shared/utils/dates';
import { spokenActions } from '../../../shared/utils/spokenActions';
import { useStartDraft } from '../../composer';
import { summarizeMessage } from '../../conversations';
import { useSenderName } from '../../members';
import type { ShownMessage } from '../../outbox';
import { MessageSheet } from '../components/sheets/MessageSheet';
import { canRespondTo } from '../services/abilities';
import { findLinks } from '../services/textParts';

export interface MessageGestures {
  /** A long press. A control inside the bubble passes it on, as it takes the touch for itself. */
  openSheet: () => void;
  /** A swipe. Undefined where the message cannot be replied to. */
  reply: (() => void) | undefined;
  openLink: (url: string) => void;
  /** For the view that stands for the message to a screen reader: its words, and each gesture. */
  spoken: AccessibilityProps;
}

export function useMessageGestures(message: ShownMessage, isReadOnly: boolean): MessageGestures {
  const { t } = useTranslation();
  const { haptics, links } = useClient().device;
  const sheets = useSheets();
  const toast = useToast();
  const { startReply } = useStartDraft();
  const name = useSenderName(message.senderId);
  const reply = canRespondTo(message, isReadOnly)
    ? (): void => void startReply(message)
    : undefined;

  function openSheet(): void {
    haptics.light();
    sheets.open(<MessageSheet opened={message} isReadOnly={isReadOnly} />);
  }

  function openLink(url: string): void {
    links.openInBrowser(url).catch(() => toast.error(t('messages.linkFailed')));
  }

  const linkActions = findLinks(message.body).map(({ url }) => ({
    label: t('messages.actions.openLink', { link: url }),
    run: () => openLink(url),
  }));
  const time = formatClockTime(message.createdAt);
  const spoken = {
    accessible: true,
    'aria-label': t('messages.spoken', { name, time, summary: summarizeMessage(message, t) }),
    ...spokenActions([
      { label: t('messages.actions.all'), run: message.deleted ? undefined : openSheet },
      { label: t('messages.actions.reply'), run: reply },
      ...linkActions,
    ]),
  };
  return { openSheet, reply, openLink, spoken };
}
