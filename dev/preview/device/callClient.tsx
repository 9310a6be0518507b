import type { CallPeer } from '@porchlight/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import type {
  CallClient,
  MediaTrack,
  Microphone,
  ScreenViewProps,
} from '../../../src/shared/device/calls';

function play(track: MediaStreamTrack): void {
  const player = Object.assign(new Audio(), {
    srcObject: new MediaStream([track]),
    autoplay: true,
  });
  document.body.append(player);
  track.addEventListener('ended', () => player.remove());
}

function createPeer(): CallPeer<MediaTrack> {
  const peer = new RTCPeerConnection({ bundlePolicy: 'max-bundle' });
  peer.addEventListener('track', ({ track }) => {
    if (track.kind === 'audio') play(track);
  });
  return peer as CallPeer<MediaTrack>;
}

async function openMicrophone(): Promise<Microphone> {
  const [track] = (await navigator.mediaDevices.getUserMedia({ audio: true })).getAudioTracks();
  if (!track) throw new Error('The browser gave no microphone.');
  return { track, close: () => track.stop() };
}

function ScreenView({ track, size, onPicture }: ScreenViewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = new MediaStream([track as MediaStreamTrack]);
  }, [track]);
  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={size}
      onResize={({ currentTarget: { videoWidth, videoHeight } }) =>
        onPicture({ width: videoWidth, height: videoHeight })
      }
    />
  );
}

const doNothing = (): void => undefined;

/** Real WebRTC. A tab has no earpiece and no lock screen, and keeps running when it is hidden. */
export const callClient: CallClient = {
  prepare: () => Promise.resolve(),
  openMicrophone,
  createPeer,
  audio: { start: doNothing, setSpeaker: doNothing, restore: doNothing, stop: doNothing },
  ongoing: { show: doNothing, hide: doNothing, onCommand: () => doNothing },
  keepDisplayOn: () => doNothing,
  ScreenView,
};
