import type { Cancel } from '@porchlight/contract';
import { useEffect } from 'react';
import type {
  CallAudio,
  CallClient,
  CallCommand,
  CallNotice,
  MediaTrack,
  Microphone,
  OngoingCall,
  ScreenViewProps,
} from '../../src/shared/device/calls';
import { Listeners } from '../../src/shared/utils/Listeners';
import { FakePeer } from './FakePeer';

function BlankScreenView({ onPicture }: ScreenViewProps): null {
  useEffect(() => onPicture({ width: 1920, height: 1080 }), [onPicture]);
  return null;
}

/** Carries no sound or picture, and shows what the app has asked of the phone. */
export class FakeCallClient implements CallClient {
  readonly ScreenView = BlankScreenView;
  /** Every connection that the app has made, oldest first. */
  readonly peers: FakePeer<MediaTrack>[] = [];
  /** Emit one to press a button on the lock screen. */
  readonly lockScreenButtons = new Listeners<CallCommand>();
  lockScreen: CallNotice | null = null;
  /** Null while it is closed. */
  microphone: MediaTrack | null = null;
  isMicrophoneBroken = false;
  output: 'earpiece' | 'speaker' | null = null;
  isDisplayKeptOn = false;

  readonly audio: CallAudio = {
    start: () => (this.output = 'earpiece'),
    setSpeaker: (isOn) => (this.output = isOn ? 'speaker' : 'earpiece'),
    restore: () => undefined,
    stop: () => (this.output = null),
  };

  readonly ongoing: OngoingCall = {
    show: (notice) => (this.lockScreen = notice),
    hide: () => (this.lockScreen = null),
    onCommand: (listener) => this.lockScreenButtons.add(listener),
  };

  prepare = (): Promise<void> => Promise.resolve();

  openMicrophone = (): Promise<Microphone> => {
    if (this.isMicrophoneBroken) return Promise.reject(new Error('The microphone is busy.'));
    this.microphone = { enabled: true };
    return Promise.resolve({ track: this.microphone, close: () => (this.microphone = null) });
  };

  createPeer = (): FakePeer<MediaTrack> => {
    const peer = new FakePeer([{ enabled: true }]);
    this.peers.push(peer);
    return peer;
  };

  keepDisplayOn = (): Cancel => {
    this.isDisplayKeptOn = true;
    return () => (this.isDisplayKeptOn = false);
  };
}
