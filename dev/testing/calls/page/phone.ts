import { showsKnownScreen } from './picture';
import { createToneTrack, listenTo } from './sound';

const audio = new AudioContext({ sampleRate: 48_000 });
const ears = new Map<MediaStreamTrack, () => number | null>();

function toneIn(track: MediaStreamTrack): number | null {
  const ear = ears.get(track) ?? listenTo(audio, track);
  ears.set(track, ear);
  return ear();
}

/** A voice beside the previewed app's microphone, and an ear and an eye on what it plays. */
const phoneTools = {
  showsKnownScreen,
  sing: (tone: number): void => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.resolve(new MediaStream([createToneTrack(audio, tone)]));
  },
  playedTones: (): number[] => {
    const players = [...document.querySelectorAll('audio')].filter(({ paused }) => !paused);
    const tracks = players.flatMap(({ srcObject }) =>
      srcObject instanceof MediaStream ? srcObject.getTracks() : [],
    );
    return [...new Set(tracks)]
      .filter(({ readyState }) => readyState === 'live')
      .flatMap((track) => toneIn(track) ?? [])
      .sort((first, second) => first - second);
  },
};

declare global {
  interface Window {
    phoneTools: typeof phoneTools;
  }
}

window.phoneTools = phoneTools;
