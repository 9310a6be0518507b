import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  ListGroup,
  ListRow,
  Screen,
  TabHeader,
  useTabBarClearance,
} from '../../../../shared/components';
import type { TabProps } from '../../../../shared/navigation/routes';
import { useSelf } from '../../../members';
import { NotificationsRow } from '../../../notifications';
import { ProfileCard } from './ProfileCard';
import { ServerSection } from './ServerSection';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: TabProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  const isHost = useSelf()?.role === 'host';
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('settings.title')} />
      <ScrollView>
        <View className="gap-4 px-5" style={{ paddingBottom }}>
          <ProfileCard />
          <ListGroup>
            <NotificationsRow />
            <ListRow
              icon="key-outline"
              title={t('settings.password.title')}
              chevron
              onPress={() => navigation.navigate('ChangePassword')}
            />
            {isHost && (
              <ListRow
                icon="shield-checkmark-outline"
                title={t('admin.title')}
                chevron
                onPress={() => navigation.navigate('HostAdmin', { segment: 'invites' })}
              />
            )}
          </ListGroup>
          <ServerSection />
          <ListGroup>
            <SignOutRow />
            <ListRow
              icon="trash-outline"
              title={t('settings.deletion.title')}
              danger
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </ListGroup>
        </View>
      </ScrollView>
    </Screen>
  );
}
