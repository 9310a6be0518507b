import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { StackRoutes } from '../../shared/navigation/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/**
 * A screen that should rise from below takes `animation: 'slide_from_bottom'`. Presented as a
 * modal, it would cover the sheet and the toast on iOS.
 */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait_up',
};
