import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedInLinks } from '../../features/auth';
import { BuddiesScreen } from '../../features/buddies';
import { HomeScreen } from '../../features/home';
import { MediaScreen } from '../../features/media';
import { SearchScreen } from '../../features/search';
import { SettingsScreen } from '../../features/settings';
import { MiniBar } from '../../features/voice';
import { Icon, TabBar, type IconName } from '../../shared/components';
import type { TabRoutes } from '../../shared/navigation/routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function tab(title: string, openIcon: IconName, idleIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={focused ? openIcon : idleIcon} size={size} tone={focused ? 'action' : 'idle'} />
    ),
  };
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} accessory={<MiniBar />} />;
}

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  // The tabs stay under every other screen, so they take any link that is opened.
  useSignedInLinks();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Rooms"
        component={HomeScreen}
        options={tab(t('home.tab'), 'chatbubbles', 'chatbubbles-outline')}
      />
      <Tab.Screen
        name="Buddies"
        component={BuddiesScreen}
        options={tab(t('buddies.title'), 'people', 'people-outline')}
      />
      <Tab.Screen
        name="Media"
        component={MediaScreen}
        options={tab(t('gallery.title'), 'images', 'images-outline')}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={tab(t('search.title'), 'search', 'search-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('settings.title'), 'settings', 'settings-outline')}
      />
    </Tab.Navigator>
  );
}
