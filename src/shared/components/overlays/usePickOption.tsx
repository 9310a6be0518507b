import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CheckMark } from '../lists/CheckMark';
import { ListRow } from '../lists/ListRow';
import { useSheets } from './OverlayProvider';
import { SheetTitle } from './SheetTitle';

type OptionValue = string | number | null;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  leading?: ReactNode;
}

interface Choice<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  selected?: Value;
}

type PickOption = <Value extends OptionValue>(choice: Choice<Value>) => Promise<Value | undefined>;

/** Resolves with the chosen value, or `undefined` if dismissed. `null` is free to mean "any". */
export function usePickOption(): PickOption {
  const sheets = useSheets();
  return <Value extends OptionValue>(choice: Choice<Value>) =>
    sheets.ask<Value>((answer) => <OptionSheet {...choice} onPick={answer} />);
}

function OptionSheet<Value extends OptionValue>({
  title,
  options,
  selected,
  onPick,
}: Choice<Value> & { onPick: (value: Value) => void }): ReactElement {
  return (
    <View className="gap-2">
      <SheetTitle>{title}</SheetTitle>
      <View role="radiogroup">
        {options.map(({ value, label, ...details }) => (
          <ListRow
            key={String(value)}
            {...details}
            role="radio"
            aria-checked={value === selected}
            title={label}
            trailing={<CheckMark checked={value === selected} />}
            onPress={() => onPick(value)}
          />
        ))}
      </View>
    </View>
  );
}
