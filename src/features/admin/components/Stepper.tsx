import type { Range } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { IconButton, SegmentedControl, Text } from '../../../shared/components';

interface StepperProps {
  label: string;
  value: number;
  /** A value in words, such as "7 days". */
  describe: (value: number) => string;
  range: Range;
  /** Values that are one press away. */
  shortcuts: number[];
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  describe,
  range,
  shortcuts,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();

  function stepTo(next: number): void {
    onChange(next);
    // A screen reader stays on the button, away from the value.
    AccessibilityInfo.announceForAccessibility(describe(next));
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1">
          <Text variant="small" tone="secondary">
            {label}
          </Text>
          <Text weight="bold">{describe(value)}</Text>
        </View>
        <IconButton
          icon="remove"
          label={t('admin.invites.create.less', { label })}
          variant="quiet"
          disabled={value <= range.min}
          onPress={() => stepTo(value - 1)}
        />
        <IconButton
          icon="add"
          label={t('admin.invites.create.more', { label })}
          variant="quiet"
          disabled={value >= range.max}
          onPress={() => stepTo(value + 1)}
        />
      </View>
      <SegmentedControl
        label={label}
        options={shortcuts.map(String).map((digits) => ({ value: digits, label: digits }))}
        value={String(value)}
        onChange={(digits) => onChange(Number(digits))}
      />
    </View>
  );
}
