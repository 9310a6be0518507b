import type { CallPeer } from '@porchlight/contract';
import { mediaDevices, RTCPeerConnection, type MediaStream } from 'react-native-webrtc';
import type { MediaTrack, Microphone } from '../../shared/device/calls';

/** `RTCView` draws streams, not tracks. These belong to their connection, and go when it closes. */
const remoteStreams = new WeakMap<MediaTrack, MediaStream | undefined>();

export function streamUrlOf(track: MediaTrack): string | undefined {
  return remoteStreams.get(track)?.toURL();
}

export function createPeer(): CallPeer<MediaTrack> {
  const peer = new RTCPeerConnection({ bundlePolicy: 'max-bundle' });
  peer.addEventListener('track', ({ track, streams }) => {
    if (track) remoteStreams.set(track, streams[0]);
  });
  return peer as CallPeer<MediaTrack>;
}

export async function openMicrophone(): Promise<Microphone> {
  const stream = await mediaDevices.getUserMedia({ audio: true });
  const [track] = stream.getAudioTracks();
  if (!track) throw new Error('The phone gave no microphone.');
  // Stopping a track only silences it. Releasing frees the hardware.
  return { track, close: () => stream.release() };
}
