const FFT_SIZE = 4096;
/** Tones are told apart in steps of this many hertz. */
const TONE_STEP = 100;
const AUDIBLE_DECIBELS = -50;
const TALKING_GAIN = 0.2;

/** A microphone that hears one pure tone. */
export function createToneTrack(audio: AudioContext, frequency: number): MediaStreamTrack {
  const oscillator = new OscillatorNode(audio, { frequency });
  const output = new MediaStreamAudioDestinationNode(audio, { channelCount: 1 });
  oscillator.connect(new GainNode(audio, { gain: TALKING_GAIN })).connect(output);
  oscillator.start();
  const [track] = output.stream.getAudioTracks();
  if (!track) throw new Error('The browser made no audio track.');
  return track;
}

/** Plays a track. The result gives the tone in it at that moment, or null for silence. */
export function listenTo(audio: AudioContext, track: MediaStreamTrack): () => number | null {
  const mediaStream = new MediaStream([track]);
  // Chromium decodes a remote track only while an element plays it.
  const player = Object.assign(new Audio(), { srcObject: mediaStream, autoplay: true });
  document.body.append(player);
  let analyser: AnalyserNode | null = null;

  return () => {
    // Made on first use, so that a benchmark's hundred tracks do not each pay for one.
    if (!analyser) {
      analyser = new AnalyserNode(audio, { fftSize: FFT_SIZE, smoothingTimeConstant: 0 });
      new MediaStreamAudioSourceNode(audio, { mediaStream }).connect(analyser);
    }
    return loudestToneIn(analyser);
  };
}

function loudestToneIn(analyser: AnalyserNode): number | null {
  const spectrum = new Float32Array(analyser.frequencyBinCount);
  analyser.getFloatFrequencyData(spectrum);
  const peak = Math.max(...spectrum);
  const frequency = (spectrum.indexOf(peak) * analyser.context.sampleRate) / FFT_SIZE;
  return peak > AUDIBLE_DECIBELS ? Math.round(frequency / TONE_STEP) * TONE_STEP : null;
}
