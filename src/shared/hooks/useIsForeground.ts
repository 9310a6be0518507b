import { useSyncExternalStore } from 'react';
import { useDevice } from '../device/Device';

export function useIsForeground(): boolean {
  const { lifecycle } = useDevice();
  return useSyncExternalStore(lifecycle.onChange, lifecycle.isForeground);
}
