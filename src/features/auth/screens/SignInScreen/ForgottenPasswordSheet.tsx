import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldError, SheetTitle, Text, useSheets } from '../../../../shared/components';
import { useDevice } from '../../../../shared/device/Device';
import { readResetLink } from '../../parsing/resetLinks';
import { useAuth } from '../../services/Auth';

export function ForgottenPasswordSheet(): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const { links } = useAuth();
  const sheets = useSheets();
  const [hasNoLink, setHasNoLink] = useState(false);

  async function paste(): Promise<void> {
    const text = await clipboard.read();
    if (readResetLink(text)) links.open(text);
    else setHasNoLink(true);
  }

  return (
    <View className="gap-3">
      <SheetTitle>{t('auth.forgotten.title')}</SheetTitle>
      <Text tone="secondary">{t('auth.forgotten.ask')}</Text>
      <Text tone="secondary">{t('auth.forgotten.next')}</Text>
      {hasNoLink && <FieldError message={t('auth.forgotten.noLink')} />}
      <Button label={t('auth.forgotten.paste')} onPress={() => void paste()} />
      <Button label={t('common.close')} variant="quiet" onPress={() => void sheets.close()} />
    </View>
  );
}
