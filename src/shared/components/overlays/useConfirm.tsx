import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { useSheets } from './OverlayProvider';
import { SheetTitle } from './SheetTitle';

export interface Confirmation {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

/** Asks in a sheet, and resolves once that has closed. Any way out but the button means no. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const sheets = useSheets();
  return async (confirmation) => {
    const isConfirmed = await sheets.ask<boolean>((answer) => (
      <ConfirmSheet {...confirmation} onAnswer={answer} />
    ));
    return isConfirmed ?? false;
  };
}

function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  danger,
  onAnswer,
}: Confirmation & { onAnswer: (isConfirmed: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <SheetTitle>{title}</SheetTitle>
      {body ? <Text tone="secondary">{body}</Text> : null}
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'action'}
        onPress={() => onAnswer(true)}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="quiet"
        onPress={() => onAnswer(false)}
      />
    </View>
  );
}
