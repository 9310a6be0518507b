import type { VoiceSession } from '@porchlight/contract';
import { useStore } from 'zustand';
import type { Call } from '../services/Call';
import { useVoice } from '../services/Voice';

/** The call that this phone is in, or is joining. */
export function useCall(): Call | null {
  return useStore(useVoice().store, (state) => state.call);
}

export function useIsInCall(): boolean {
  return useCall() !== null;
}

/** Undefined while nobody is in voice there. */
export function useVoiceSession(conversationId: string): VoiceSession | undefined {
  const { live } = useVoice();
  return useStore(live.store, () => live.sessionIn(conversationId));
}
