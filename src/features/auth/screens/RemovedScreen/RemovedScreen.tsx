import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Screen } from '../../../../shared/components';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { useAuth } from '../../services/Auth';

export function RemovedScreen({ navigation }: ScreenProps<'Removed'>): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  useEffect(
    () => navigation.addListener('beforeRemove', () => auth.acknowledgeRemoval()),
    [auth, navigation],
  );

  return (
    <Screen>
      <EmptyState
        icon="moon-outline"
        title={t('auth.removed.title')}
        body={t('auth.removed.body')}
      />
      <View className="px-5 py-3">
        <Button label={t('auth.removed.leave')} onPress={() => navigation.goBack()} />
      </View>
    </Screen>
  );
}
