import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  CreateAccountScreen,
  SignInScreen,
  useAuthState,
  WelcomeScreen,
} from '../../features/auth';
import { OverlayHost } from '../../shared/components';
import { navigationTheme } from '../../shared/theme/navigationTheme';
import { Stack, STACK_OPTIONS } from './stack';

/** Welcome stays underneath, to go back to and to take any link that is opened. */
const AT_SIGN_IN = { index: 1, routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

export function SignedOutStack(): ReactElement {
  const hasExpired = useAuthState().status === 'expired';
  return (
    <NavigationContainer theme={navigationTheme} initialState={hasExpired ? AT_SIGN_IN : undefined}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
      <OverlayHost />
    </NavigationContainer>
  );
}
