import { AppState } from 'react-native';
import type { Lifecycle } from '../shared/device/system';

// iOS says "inactive" under a permission prompt or Control Centre, with the member still there.
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const lifecycle: Lifecycle = {
  isForeground,
  onChange: (listener) => {
    let lastReported = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() === lastReported) return;
      lastReported = isForeground();
      listener(lastReported);
    });
    return () => subscription.remove();
  },
};
