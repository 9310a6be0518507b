import { UPLINK_MID } from './voice';

export interface CallTransceiver<Track> {
  readonly mid: string | null;
  direction: string;
  readonly sender: { replaceTrack: (track: Track | null) => Promise<void> };
  readonly receiver: { readonly track: Track | null };
}

/** The part of `RTCPeerConnection` that calls use. A browser's fits, and react-native-webrtc's. */
export interface CallPeer<Track> {
  readonly connectionState: string;
  onconnectionstatechange: ((event: never) => void) | null;
  setRemoteDescription: (description: { type: 'offer'; sdp: string }) => Promise<void>;
  createAnswer: () => Promise<{ sdp?: string }>;
  setLocalDescription: (description: { type: 'answer'; sdp: string }) => Promise<void>;
  getTransceivers: () => CallTransceiver<Track>[];
  close: () => void;
}

export function uplinkOf<Track>(peer: CallPeer<Track>): CallTransceiver<Track> | undefined {
  return peer.getTransceivers().find(({ mid }) => mid === UPLINK_MID);
}

export function incomingTracksOf<Track>(peer: CallPeer<Track>): Track[] {
  return peer
    .getTransceivers()
    .flatMap(({ mid, receiver }) => (mid !== UPLINK_MID && receiver.track ? [receiver.track] : []));
}

export async function answerOffer<Track>(
  peer: CallPeer<Track>,
  offer: string,
  outgoingTrack: () => Track | null,
  sendAnswer: (sdp: string) => void,
): Promise<void> {
  await peer.setRemoteDescription({ type: 'offer', sdp: offer });
  const uplink = uplinkOf(peer);
  if (uplink) {
    // Also without a track, so that a microphone can be added later with no new offer.
    uplink.direction = 'sendonly';
    await uplink.sender.replaceTrack(outgoingTrack());
  }
  const { sdp = '' } = await peer.createAnswer();
  // Sent first: the relay ignores connectivity checks that reach it before the answer does.
  sendAnswer(sdp);
  await peer.setLocalDescription({ type: 'answer', sdp });
}
