import { NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  CreateAccountScreen,
  NewPasswordScreen,
  RemovedScreen,
  SignInScreen,
  useAuthState,
  WelcomeScreen,
  type AuthState,
} from '../../features/auth';
import { OverlayHost } from '../../shared/components';
import { navigationTheme } from '../../shared/theme/navigationTheme';
import { Stack, STACK_OPTIONS } from './stack';

/** Welcome stays underneath, to go back to and to take any link that is opened. */
const FIRST_SCREENS: Partial<Record<AuthState['status'], InitialState>> = {
  expired: { index: 1, routes: [{ name: 'Welcome' }, { name: 'SignIn' }] },
  removed: { index: 1, routes: [{ name: 'Welcome' }, { name: 'Removed' }] },
};

export function SignedOutStack(): ReactElement {
  const { status } = useAuthState();
  return (
    <NavigationContainer theme={navigationTheme} initialState={FIRST_SCREENS[status]}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
        <Stack.Screen name="Removed" component={RemovedScreen} />
      </Stack.Navigator>
      <OverlayHost />
    </NavigationContainer>
  );
}
