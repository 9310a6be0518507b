import { statusSchema, type StatusRequest } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, SegmentedControl, Text, Touchable } from '../../../shared/components';

const MODES = statusSchema.shape.mode.options;

export function ModeField({ control }: { control: Control<StatusRequest> }): ReactElement {
  const { t } = useTranslation();
  const { value: mode, onChange } = useController({ control, name: 'mode' }).field;
  return (
    <View className="gap-2">
      <SegmentedControl
        label={t('buddies.status.mode')}
        options={MODES.map((value) => ({ value, label: t(`buddies.status.modes.${value}`) }))}
        value={mode}
        onChange={onChange}
      />
      <Text variant="caption" tone="hint">
        {t(`buddies.status.hints.${mode}`)}
      </Text>
    </View>
  );
}

interface EmojiFieldProps {
  emoji: string | null;
  onPress: () => void;
}

export function EmojiField({ emoji, onPress }: EmojiFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={
        emoji ? t('buddies.status.changeEmoji', { emoji }) : t('buddies.status.chooseEmoji')
      }
      onPress={onPress}
      className="size-13 items-center justify-center rounded-field border border-field-outline"
    >
      {emoji ? (
        <Text variant="heading" weight="regular" allowFontScaling={false}>
          {emoji}
        </Text>
      ) : (
        <Icon name="happy-outline" size={24} tone="hint" />
      )}
    </Touchable>
  );
}
