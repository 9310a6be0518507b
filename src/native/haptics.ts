import { Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../shared/device/system';

export const haptics: Haptics = {
  // On Android an impact drives the motor itself. A click follows the touch feedback setting.
  light: () => HapticFeedback.trigger(Platform.OS === 'android' ? 'contextClick' : 'impactLight'),
};
