import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../basics/Icon';
import { usePickOption, type PickerOption } from '../overlays/usePickOption';
import { Chip } from './Chip';

/** For the icon or avatar that leads an option. */
export const CHOICE_PICTURE_SIZE = 28;

interface ChoiceChipProps {
  title: string;
  anyLabel: string;
  options: PickerOption<string>[];
  value: string | undefined;
  disabled?: boolean;
  onChange: (value: string | undefined) => void;
}

/** A filter that is either off or set to one of its options. */
export function ChoiceChip({
  title,
  anyLabel,
  options,
  value,
  disabled,
  onChange,
}: ChoiceChipProps): ReactElement {
  const { t } = useTranslation();
  const pickOption = usePickOption();
  const choice = options.find((option) => option.value === value)?.label ?? anyLabel;

  async function pick(): Promise<void> {
    const leading = <Icon name="apps-outline" size={CHOICE_PICTURE_SIZE} tone="action" />;
    const picked = await pickOption<string | null>({
      title,
      options: [{ value: null, label: anyLabel, leading }, ...options],
      selected: value ?? null,
    });
    if (picked !== undefined) onChange(picked ?? undefined);
  }

  return (
    <View className="max-w-56">
      <Chip
        dropdown
        label={choice}
        aria-label={t('common.filterChoice', { filter: title, choice })}
        selected={value !== undefined}
        disabled={disabled}
        onPress={() => void pick()}
      />
    </View>
  );
}
