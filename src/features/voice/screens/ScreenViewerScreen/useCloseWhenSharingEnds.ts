import { SECOND } from '@porchlight/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '../../../../shared/components';
import { useDevice } from '../../../../shared/device/Device';
import { useVoiceSession } from '../../hooks/useCall';
import { useCloseWhen } from '../../hooks/useCloseWhen';
import type { Call } from '../../services/Call';

/** A server that has just restarted knows of no sharer until they have reconnected too. */
const SHARER_RETURNS_WITHIN = 10 * SECOND;

function useIsCallSettled(call: Call): boolean {
  const { clock } = useDevice();
  const isConnected = useStore(call.store, (state) => state.status === 'connected');
  const [isSettled, setIsSettled] = useState(isConnected);
  if (isSettled && !isConnected) setIsSettled(false);
  useEffect(() => {
    if (!isConnected || isSettled) return undefined;
    return clock.after(SHARER_RETURNS_WITHIN, () => setIsSettled(true));
  }, [clock, isConnected, isSettled]);
  return isSettled;
}

export function useCloseWhenSharingEnds(call: Call, sharerId: string): void {
  const { t } = useTranslation();
  const toast = useToast();
  const session = useVoiceSession(call.conversationId);
  const hasEnded = useIsCallSettled(call) && session?.sharerId !== sharerId;
  useEffect(() => {
    if (hasEnded) toast.show(t('voice.screen.ended'));
  }, [hasEnded, t, toast]);
  useCloseWhen(hasEnded);
}
