import { SECOND } from '@porchlight/contract';
import type { Reading, Recorder } from '../../../../src/shared/device/sound';
import { keepBlob } from './files';

const MILLISECONDS_BETWEEN_READINGS = 100;
/** About as much sound as lies between two readings. */
const SAMPLES_PER_READING = 4096;

/** Reports the stream's loudness until the function that it returns is called. */
function measure(stream: MediaStream, onReading: (reading: Reading) => void): () => void {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: SAMPLES_PER_READING });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(SAMPLES_PER_READING);
  const startedAt = performance.now();
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const decibels = 20 * Math.log10(Math.max(...samples.map(Math.abs)));
    onReading({ seconds: (performance.now() - startedAt) / SECOND, decibels });
  }, MILLISECONDS_BETWEEN_READINGS);
  return () => {
    clearInterval(timer);
    void context.close();
  };
}

export function createRecorder(): Recorder {
  let running: { recorder: MediaRecorder; stopMeasuring: () => void } | undefined;
  return {
    start: async (onReading) => {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      running = { recorder: new MediaRecorder(stream), stopMeasuring: measure(stream, onReading) };
      running.recorder.start();
    },

    stop: async () => {
      if (!running) throw new Error('Nothing is being recorded.');
      const { recorder, stopMeasuring } = running;
      stopMeasuring();
      const { data } = await new Promise<BlobEvent>((resolve) => {
        recorder.ondataavailable = resolve;
        recorder.stop();
      });
      recorder.stream.getTracks().forEach((track) => track.stop());
      return keepBlob(data, { type: 'voice', fileName: 'Voice message.webm' });
    },
  };
}
