import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  OfflinePill,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../../../shared/components';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { useIsOffline } from '../../../../shared/services';
import { useSelf } from '../../../members';
import { Invites } from './invites/Invites';
import { Members } from './members/Members';
import { Rooms } from './rooms/Rooms';

const SEGMENTS = ['invites', 'rooms', 'members'] as const;

export function HostAdminScreen({ navigation, route }: ScreenProps<'HostAdmin'>): ReactElement {
  const { segment } = route.params;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const header = <ScreenHeader title={t('admin.title')} />;

  // Another host can take the role away while this screen is open.
  if (useSelf()?.role !== 'host') {
    return (
      <Screen>
        {header}
        <EmptyState
          icon="shield-outline"
          title={t('admin.notHost.title')}
          body={t('admin.notHost.body')}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      {header}
      <View className="gap-3 px-5 pb-3 pt-2">
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`admin.${value}.title`) }))}
          value={segment}
          onChange={(chosen) => navigation.setParams({ segment: chosen })}
        />
        {isOffline && <OfflinePill message={t('settings.offline')} />}
      </View>
      {segment === 'invites' && <Invites />}
      {segment === 'rooms' && <Rooms />}
      {segment === 'members' && <Members />}
    </Screen>
  );
}
