import InCallManager from 'react-native-incall-manager';
import type { CallClient } from '../../shared/device/calls';

/** `false` would force the earpiece over a headset. The library's types leave out `null`. */
const router = InCallManager as { setForceSpeakerphoneOn: (flag: boolean | null) => void };

export function createCallAudio(): Pick<CallClient, 'audio' | 'keepDisplayOn'> {
  let isStarted = false;
  let isSpeakerOn = false;
  let isDisplayKeptOn = false;

  function updateDisplay(): void {
    InCallManager.setKeepScreenOn(isDisplayKeptOn);
    // The sensor blanks the display, and cannot tell an ear from a thumb.
    const mayBeAtEar = isStarted && !isSpeakerOn && !isDisplayKeptOn;
    if (mayBeAtEar) InCallManager.startProximitySensor();
    else InCallManager.stopProximitySensor();
  }

  function setDisplayKeptOn(isOn: boolean): void {
    isDisplayKeptOn = isOn;
    updateDisplay();
  }

  function start(): void {
    isStarted = true;
    InCallManager.start({ media: 'audio' });
  }

  function setSpeaker(isOn: boolean): void {
    isSpeakerOn = isOn;
    router.setForceSpeakerphoneOn(isOn ? true : null);
    // Starting keeps the display on, which a long call has no use for. Android does that a moment
    // after `start` returns, so it is undone here.
    updateDisplay();
  }

  function restore(): void {
    if (!isStarted) return;
    start();
    setSpeaker(isSpeakerOn);
  }

  function stop(): void {
    isStarted = false;
    isSpeakerOn = false;
    InCallManager.stop();
  }

  return {
    audio: { start, setSpeaker, restore, stop },
    keepDisplayOn: () => {
      setDisplayKeptOn(true);
      return () => setDisplayKeptOn(false);
    },
  };
}
