import type { CallEndReason, CallLinkState } from '@porchlight/contract';

/** Anything but `open` only listens. */
export type MicrophoneState = 'asking' | 'open' | 'denied' | 'unavailable';

export interface CallState {
  status: CallLinkState['status'];
  microphone: MicrophoneState;
  isMuted: boolean;
  isSpeakerOn: boolean;
  speakingIds: string[];
}

/** Why a call ended without the member leaving it. */
export type CallFailure = 'full' | 'moved' | 'closed' | 'unreachable' | 'dropped';

export const JOINING: CallState = {
  status: 'connecting',
  microphone: 'asking',
  isMuted: false,
  isSpeakerOn: false,
  speakingIds: [],
};

export function isListenOnly({ microphone }: Pick<CallState, 'microphone'>): boolean {
  return microphone === 'denied' || microphone === 'unavailable';
}

export function failureFor(reason: CallEndReason, before: CallState['status']): CallFailure | null {
  if (reason === 'left') return null;
  if (reason === 'unreachable') return before === 'connecting' ? 'unreachable' : 'dropped';
  return reason === 'full' || reason === 'moved' ? reason : 'closed';
}
