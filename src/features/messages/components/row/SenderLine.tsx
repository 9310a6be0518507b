import type { ReactElement } from 'react';
import { View } from 'react-native';
import { avatarColorsFor, Text } from '../../../../shared/components';
import { formatClockTime } from '../../../../shared/utils/dates';
import { useMemberName } from '../../../members';

interface SenderLineProps {
  senderId: string;
  sentAt: string;
}

/** Screen readers skip it, as each message says its own sender and time. */
export function SenderLine({ senderId, sentAt }: SenderLineProps): ReactElement {
  const name = useMemberName(senderId);
  return (
    <View aria-hidden className="flex-1 flex-row gap-1.5">
      <Text
        variant="caption"
        weight="medium"
        numberOfLines={1}
        className="shrink"
        style={{ color: avatarColorsFor(senderId).fill }}
      >
        {name}
      </Text>
      <Text variant="caption" tone="hint">
        {formatClockTime(sentAt)}
      </Text>
    </View>
  );
}
