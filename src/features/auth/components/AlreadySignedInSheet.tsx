import { displayAddress } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, SheetTitle, Text, useSheets } from '../../../shared/components';
import { useClient, useServer } from '../../../shared/services';

export function AlreadySignedInSheet({ inviteAddress }: { inviteAddress: string }): ReactElement {
  const { t } = useTranslation();
  const sheets = useSheets();
  const { api } = useClient();
  const { name, baseUrl } = useServer();
  const isThisServer = inviteAddress === baseUrl || inviteAddress === api.baseUrl;
  return (
    <View className="gap-3">
      <SheetTitle>{t('auth.alreadySignedIn.title', { name })}</SheetTitle>
      <Text tone="secondary">
        {isThisServer
          ? t('auth.alreadySignedIn.sameServer')
          : t('auth.alreadySignedIn.otherServer', { address: displayAddress(inviteAddress) })}
      </Text>
      <Button label={t('common.close')} variant="quiet" onPress={() => void sheets.close()} />
    </View>
  );
}
