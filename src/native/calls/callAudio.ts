import InCallManager from 'react-native-incall-manager';
import type { CallClient } from '../../shared/device/calls';

/** `false` would force the earpiece over a headset. The library's types leave out `null`. */
const router = InCallManager as { setForceSpeakerphoneOn: (flag: boolean | null) => void };

export function createCallAudio(): Pick<CallClient, 'audio' | 'keepDisplayOn'> {
  let isDisplayKeptOn = false;

  function setDisplayKeptOn(isOn: boolean): void {
    isDisplayKeptOn = isOn;
    InCallManager.setKeepScreenOn(isOn);
  }

  return {
    audio: {
      start: () => InCallManager.start({ media: 'audio' }),
      setSpeaker: (isOn) => {
        router.setForceSpeakerphoneOn(isOn ? true : null);
        // Starting keeps the display on, which a long call has no use for. Android does that a
        // moment after `start` returns, so it is undone here.
        InCallManager.setKeepScreenOn(isDisplayKeptOn);
      },
      stop: () => InCallManager.stop(),
    },
    keepDisplayOn: () => {
      setDisplayKeptOn(true);
      return () => setDisplayKeptOn(false);
    },
  };
}
