import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, SheetTitle, Text, useSheets, useToast } from '../../../../shared/components';
import { useClient } from '../../../../shared/services';

export function ShareFromComputer(): ReactElement {
  const { t } = useTranslation();
  const sheets = useSheets();
  return (
    <Button
      label={t('voice.share.title')}
      icon="desktop-outline"
      variant="plain"
      size="medium"
      className="self-center"
      onPress={() => sheets.open(<AddressSheet />)}
    />
  );
}

function AddressSheet(): ReactElement {
  const { t } = useTranslation();
  const { api, device } = useClient();
  const sheets = useSheets();
  const toast = useToast();
  const address = `${api.baseUrl}/share`;

  function copy(): void {
    device.clipboard.write(address);
    toast.show(t('common.copied'));
    void sheets.close();
  }

  return (
    <View className="gap-3">
      <SheetTitle>{t('voice.share.title')}</SheetTitle>
      <Text tone="secondary">{t('voice.share.body')}</Text>
      <Card>
        <Text selectable weight="medium" className="text-center">
          {address}
        </Text>
      </Card>
      <Button label={t('voice.share.copy')} icon="copy-outline" onPress={copy} />
    </View>
  );
}
