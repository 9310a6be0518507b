import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ListGroup, Screen, TabHeader, useTabBarClearance } from '../../../../shared/components';
import { ProfileCard } from './ProfileCard';
import { ServerSection } from './ServerSection';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('settings.title')} />
      <ScrollView>
        <View className="gap-4 px-5" style={{ paddingBottom }}>
          <ProfileCard />
          <ServerSection />
          <ListGroup>
            <SignOutRow />
          </ListGroup>
        </View>
      </ScrollView>
    </Screen>
  );
}
