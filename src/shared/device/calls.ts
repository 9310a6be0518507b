import type { CallPeer, Cancel } from '@porchlight/contract';
import type { ComponentType } from 'react';

/** A WebRTC track. It goes back only to the device that made it. */
export interface MediaTrack {
  enabled: boolean;
}

export interface Microphone {
  track: MediaTrack;
  close: () => void;
}

export interface PictureSize {
  width: number;
  height: number;
}

export interface ScreenViewProps {
  track: MediaTrack;
  size: PictureSize;
  /** Gives the picture's own size in pixels, with its first frame and whenever that changes. */
  onPicture: (pixels: PictureSize) => void;
}

/** Where a call's sound goes. With the speaker off, that is a headset or else the earpiece. */
export interface CallAudio {
  start: () => void;
  /** Called on each change, and each time the call connects. */
  setSpeaker: (isOn: boolean) => void;
  /** Android gives up a call's sound settings when the app is swiped away. This takes them back. */
  restore: () => void;
  stop: () => void;
}

export interface CallNotice {
  title: string;
  status: string;
  hasMicrophone: boolean;
  isMuted: boolean;
  labels: Record<CallCommand | 'channel', string>;
}

export type CallCommand = 'mute' | 'unmute' | 'leave';

/** The call as the system knows it. It shows on the lock screen, and keeps the app running. */
export interface OngoingCall {
  /** The first comes in the foreground, and later ones update it. */
  show: (notice: CallNotice) => void;
  hide: () => void;
  onCommand: (listener: (command: CallCommand) => void) => Cancel;
}

export interface CallClient {
  /** Asks for what makes a call better, apart from the microphone. A refusal stops nothing. */
  prepare: () => Promise<void>;
  openMicrophone: () => Promise<Microphone>;
  /** It plays the sound that it receives. */
  createPeer: () => CallPeer<MediaTrack>;
  audio: CallAudio;
  ongoing: OngoingCall;
  keepDisplayOn: () => Cancel;
  ScreenView: ComponentType<ScreenViewProps>;
}
