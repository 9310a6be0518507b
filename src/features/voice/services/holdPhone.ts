import type { Cancel } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import type { StoreApi } from 'zustand';
import type { CallClient, CallNotice } from '../../../shared/device/calls';
import type { CallState } from './callState';
import { describeStatus } from './describeCall';

function noticeOf(state: CallState, title: string, t: TFunction): CallNotice {
  return {
    title,
    status: describeStatus(state, t),
    hasMicrophone: state.microphone === 'open',
    isMuted: state.isMuted,
    labels: t('voice.controls', { returnObjects: true }),
  };
}

/** Gives a call the phone's sound and its lock screen, and keeps both in step with it. */
export function holdPhone(
  { audio, ongoing }: CallClient,
  store: StoreApi<CallState>,
  title: string,
  t: TFunction,
): Cancel {
  audio.start();
  ongoing.show(noticeOf(store.getState(), title, t));

  const unsubscribe = store.subscribe((state, before) => {
    const hasChanged = (...keys: (keyof CallState)[]): boolean =>
      keys.some((key) => state[key] !== before[key]);
    // On iOS each new connection sets the audio session up afresh, which forgets the speaker.
    if (hasChanged('status', 'isSpeakerOn')) audio.setSpeaker(state.isSpeakerOn);
    if (hasChanged('status', 'microphone', 'isMuted')) ongoing.show(noticeOf(state, title, t));
  });

  return () => {
    unsubscribe();
    ongoing.hide();
    audio.stop();
  };
}
