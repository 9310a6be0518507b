import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSignedInLinks } from '../../features/auth';
import { ArchivedScreen } from '../../features/home';
import { useDroppedWriteToasts } from '../../features/outbox';
import { OverlayHost } from '../../shared/components';
import { navigationTheme } from '../../shared/theme/navigationTheme';
import { Stack, STACK_OPTIONS } from './stack';
import { Tabs } from './Tabs';

export function SignedInStack(): ReactElement {
  useDroppedWriteToasts();
  useSignedInLinks();
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Archived" component={ArchivedScreen} />
      </Stack.Navigator>
      <OverlayHost />
    </NavigationContainer>
  );
}
