import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { PINNED_TEXT_GROWTH, Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the whole control for a screen reader. */
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-full bg-bar px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx('py-1', isCramped ? 'shrink grow' : 'flex-1')}
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-full p-1',
                isSelected ? 'bg-action' : 'bg-bar',
              )}
            >
              <Text
                variant="small"
                weight="medium"
                tone={isSelected ? 'on-action' : 'primary'}
                numberOfLines={1}
                maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
