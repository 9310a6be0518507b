import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { TabBar, Text, useTabBarClearance } from '..';
import { renderWithKit } from '../../../../dev/testing/renderWithKit';

const Tabs = createBottomTabNavigator();

function Clearance() {
  return <Text>Clears {useTabBarClearance()}</Text>;
}

function renderTabs() {
  renderWithKit(
    <NavigationContainer>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} accessory={<Text>In a call</Text>} />}
      >
        <Tabs.Screen name="Rooms" component={Clearance} />
        <Tabs.Screen name="People" component={Clearance} options={{ title: 'Buddies' }} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
}

describe('the tab bar', () => {
  it('opens the tab that is pressed', () => {
    renderTabs();
    fireEvent.press(screen.getByRole('tab', { name: 'Buddies', selected: false }));
    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Buddies');
  });

  it('tells lists how far to scroll to clear it and its accessory', () => {
    renderTabs();
    fireEvent(screen.getByText('In a call'), 'layout', {
      nativeEvent: { layout: { height: 160 } },
    });
    expect(screen.getByText('Clears 176')).toBeOnTheScreen();
  });
});
