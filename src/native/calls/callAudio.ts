import type { Cancel } from '@porchlight/contract';
import InCallManager from 'react-native-incall-manager';
import type { CallAudio } from '../../shared/device/calls';

/** `false` would force the earpiece over a headset. The library's types leave out `null`. */
const router = InCallManager as { setForceSpeakerphoneOn: (flag: boolean | null) => void };

export const callAudio: CallAudio = {
  start: () => {
    InCallManager.start({ media: 'audio' });
    // Starting keeps the display on, which a long call has no use for.
    InCallManager.setKeepScreenOn(false);
  },
  setSpeaker: (isOn) => router.setForceSpeakerphoneOn(isOn ? true : null),
  stop: () => InCallManager.stop(),
};

export function keepDisplayOn(): Cancel {
  InCallManager.setKeepScreenOn(true);
  return () => InCallManager.setKeepScreenOn(false);
}
