import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError, Text } from '../../../shared/components';

const COUNT_DOWN_FROM = 200;

interface ComposerNoteProps {
  /** Below zero when the text is too long. */
  charactersLeft: number;
  problem: string | undefined;
}

/** Why the text cannot go, or how much room it has left. Most of the time it says nothing. */
export function ComposerNote({ charactersLeft, problem }: ComposerNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const refusal = charactersLeft < 0 ? t('composer.tooLong', { count: -charactersLeft }) : problem;
  if (refusal) {
    return (
      <View className="px-2">
        <FieldError message={refusal} />
      </View>
    );
  }
  if (charactersLeft > COUNT_DOWN_FROM) return null;
  return (
    <Text variant="caption" tone="hint" className="px-4">
      {t('composer.charactersLeft', { count: charactersLeft })}
    </Text>
  );
}
