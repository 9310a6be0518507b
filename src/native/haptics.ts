import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../shared/device/system';

export const haptics: Haptics = {
  light: () => HapticFeedback.trigger('impactLight'),
};
