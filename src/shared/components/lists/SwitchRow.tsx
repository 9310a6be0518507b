import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { Switch } from '../controls/Switch';
import { ROW_TITLE_GROWTH } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onValueChange,
  disabled,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      <View className={clsx('min-h-14 flex-row items-center gap-3 py-2', disabled && 'opacity-50')}>
        <View className="flex-1">
          <Text maxFontSizeMultiplier={ROW_TITLE_GROWTH}>{title}</Text>
          {subtitle ? (
            <Text variant="caption" tone="hint">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}
