import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../basics/Icon';
import { PINNED_TEXT_GROWTH, Text } from '../basics/Text';

interface OfflinePillProps {
  /** What being offline means on this screen. Without it, the pill says "Offline". */
  message?: string;
  className?: string;
}

export function OfflinePill({ message, className }: OfflinePillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={clsx(
        'min-h-9 flex-row items-center justify-center gap-1.5 rounded-bubble bg-quiet px-3 py-2',
        className,
      )}
    >
      <Icon name="cloud-offline-outline" size={18} />
      <Text
        role="status"
        variant="small"
        maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
        className="shrink"
      >
        {message ?? t('common.offline')}
      </Text>
    </View>
  );
}
