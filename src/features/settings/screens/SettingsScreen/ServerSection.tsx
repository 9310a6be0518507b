import { displayAddress } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, ListRow, SectionLabel } from '../../../../shared/components';
import { useClient, useServer } from '../../../../shared/services';

export function ServerSection(): ReactElement {
  const { t } = useTranslation();
  const { api } = useClient();
  const { version } = useServer();
  return (
    <View className="gap-2">
      <SectionLabel>{t('settings.server.title')}</SectionLabel>
      <ListGroup>
        <ListRow title={t('settings.server.address')} value={displayAddress(api.baseUrl)} />
        <ListRow title={t('settings.server.version')} value={version} />
      </ListGroup>
    </View>
  );
}
