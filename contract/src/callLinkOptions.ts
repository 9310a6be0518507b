import type { CallPeer } from './callPeer';
import type { Clock } from './clock';
import type { CallCloseReason, CallRole, CallToken, VoicePhoneFrame } from './voice';

export type CallEndReason =
  | Exclude<CallCloseReason, 'lost'>
  /** `leave` was called. */
  | 'left'
  /** The first try failed, or a broken connection could not be mended for five minutes. */
  | 'unreachable';

export type CallLinkState =
  | { status: 'connecting' | 'connected' | 'reconnecting' }
  | { status: 'ended'; reason: CallEndReason };

export interface CallLinkOptions<Track> {
  role: CallRole;
  /** The microphone or the screen. Null to only listen, or to watch. */
  track: Track | null;
  clock: Clock;
  /** Makes a UUID. */
  newId: () => string;
  /** `new RTCPeerConnection({ bundlePolicy: 'max-bundle' })`, with no ICE servers. */
  createPeer: () => CallPeer<Track>;
  /** Posts to the conversation's `call-token`. A refusal rejects with an error that has its `code`. */
  requestToken: () => Promise<CallToken>;
  /** Sends on the socket, or drops the frame while that is down. */
  send: (frame: VoicePhoneFrame) => void;
  onState: (state: CallLinkState) => void;
  /** Gets each new connection's tracks: four of sound for `voice`, one of video for `watch`. */
  onTracks?: (tracks: Track[]) => void;
}
