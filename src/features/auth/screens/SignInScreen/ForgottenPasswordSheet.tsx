import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  FieldError,
  SheetTitle,
  Text,
  useSheets,
} from '../../../../shared/components';
import { useDevice } from '../../../../shared/device/Device';
import { accountFormSchema } from '../../parsing/formSchemas';
import { readResetLink } from '../../parsing/resetLinks';
import { useAuth } from '../../services/Auth';

export function ForgottenPasswordSheet({ typedName }: { typedName: string }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const { links } = useAuth();
  const sheets = useSheets();
  const [hasNoLink, setHasNoLink] = useState(false);
  const username = accountFormSchema.shape.username.safeParse(typedName).data ?? 'USERNAME';

  async function paste(): Promise<void> {
    const text = await clipboard.read();
    if (readResetLink(text)) links.open(text);
    else setHasNoLink(true);
  }

  return (
    <View className="gap-3">
      <SheetTitle>{t('auth.forgotten.title')}</SheetTitle>
      <Text tone="secondary">{t('auth.forgotten.ask')}</Text>
      <Card>
        <Text selectable variant="small" weight="medium">
          {t('auth.forgotten.command', { username })}
        </Text>
      </Card>
      <Text tone="secondary">{t('auth.forgotten.next')}</Text>
      {hasNoLink && <FieldError message={t('auth.forgotten.noLink')} />}
      <Button label={t('auth.forgotten.paste')} onPress={() => void paste()} />
      <Button label={t('common.close')} variant="quiet" onPress={() => void sheets.close()} />
    </View>
  );
}
