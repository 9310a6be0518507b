import { SECOND } from '@porchlight/contract';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../device/Device';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToast } from './OverlayProvider';
import type { ToastMessage } from './Toasts';

const READING_TIME = { info: 3 * SECOND, error: 6 * SECOND };

/** The toast to draw, which goes once there has been time to read it. */
export function useCurrentToast(): ToastMessage | null {
  const { clock } = useDevice();
  const toasts = useToast();
  const toast = useStore(toasts.store, (state) => state.current);

  useAnnouncement(toast?.text);
  useEffect(() => {
    if (!toast) return undefined;
    return clock.after(READING_TIME[toast.kind], toasts.dismiss);
  }, [clock, toast, toasts]);

  return toast;
}
