import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../../../shared/components';
import { formatClockTime } from '../../../../shared/utils/dates';
import type { ShownMessage } from '../../../outbox';

interface FootnoteProps {
  message: ShownMessage;
  showsTime: boolean;
}

/** "Pending", "9:35", "9:35 · edited", "edited" or nothing. */
export function Footnote({ message, showsTime }: FootnoteProps): ReactElement | null {
  const { t } = useTranslation();
  const { createdAt, editedAt, localState } = message;
  const isPending = localState === 'pending';
  const facts = [showsTime && formatClockTime(createdAt), editedAt && t('messages.edited')];
  const note = isPending ? t('messages.pending') : facts.filter(Boolean).join(' · ');
  if (note === '') return null;

  return (
    <View className="flex-row items-center gap-1 px-1.5 pt-1">
      {isPending && <Icon name="time-outline" size={14} tone="hint" />}
      <Text variant="caption" tone="hint">
        {note}
      </Text>
    </View>
  );
}
