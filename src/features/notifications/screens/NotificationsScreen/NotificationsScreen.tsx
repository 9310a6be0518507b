import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Screen, ScreenHeader } from '../../../../shared/components';
import { Choices } from './Choices';
import { PermissionNotice } from './PermissionNotice';
import { StayConnectedSection } from './StayConnectedSection';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      <ScrollView>
        <View className="gap-4 px-5 pb-5 pt-2">
          <PermissionNotice />
          <Choices />
          <StayConnectedSection />
        </View>
      </ScrollView>
    </Screen>
  );
}
