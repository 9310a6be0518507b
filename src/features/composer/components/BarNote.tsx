import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, PINNED_TEXT_GROWTH, Text, type IconName } from '../../../shared/components';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';

interface BarNoteProps {
  message: string;
  icon?: IconName;
  tone?: 'secondary' | 'danger';
}

/** A sentence in the composer's bar, which a screen reader says as it appears. */
export function BarNote({
  message,
  icon = 'information-circle-outline',
  tone = 'secondary',
}: BarNoteProps): ReactElement {
  useAnnouncement(message);
  return (
    <View className="flex-row items-center gap-3 px-2 py-1">
      <Icon name={icon} size={20} tone={tone} />
      <Text
        role="alert"
        variant="small"
        tone={tone}
        maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
        className="min-w-0 flex-1"
      >
        {message}
      </Text>
    </View>
  );
}
