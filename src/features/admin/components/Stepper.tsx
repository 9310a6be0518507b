import type { Range } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, SegmentedControl, Text } from '../../../shared/components';

interface StepperProps {
  label: string;
  value: number;
  /** The value in words, such as "7 days". */
  wording: string;
  range: Range;
  /** Values that are one press away. */
  shortcuts: number[];
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  wording,
  range,
  shortcuts,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View accessible aria-live="polite" className="flex-1">
          <Text variant="small" tone="secondary">
            {label}
          </Text>
          <Text weight="bold">{wording}</Text>
        </View>
        <IconButton
          icon="remove"
          label={t('admin.invites.create.less', { label })}
          variant="quiet"
          disabled={value <= range.min}
          onPress={() => onChange(value - 1)}
        />
        <IconButton
          icon="add"
          label={t('admin.invites.create.more', { label })}
          variant="quiet"
          disabled={value >= range.max}
          onPress={() => onChange(value + 1)}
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
