import type { TestFile } from '../../testing/files';

const SAMPLE_RATE = 16_000;
const SAMPLES_PER_BEAT = SAMPLE_RATE * 0.4;
const LOUDEST = 12_000;
const BARS = 64;

/** Semitones above A, and beats. */
type Note = [pitch: number, beats: number];

function whistle([pitch, beats]: Note): number[] {
  const length = beats * SAMPLES_PER_BEAT;
  const radiansPerSample = (2 * Math.PI * 440 * 2 ** (pitch / 12)) / SAMPLE_RATE;
  return Array.from({ length }, (_, index) => {
    const swell = Math.sin(Math.PI * Math.sqrt(index / length));
    return LOUDEST * swell * Math.sin(index * radiansPerSample);
  });
}

/** One channel of 16-bit PCM. */
function toWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

/** A voice message of someone whistling, with its real waveform. */
export function tune(pitches: number[], beats: number[]): TestFile {
  const samples = Int16Array.from(
    pitches.flatMap((pitch, index) => whistle([pitch, beats[index] ?? 1])),
  );
  const stretch = samples.length / BARS;
  const waveform = Array.from({ length: BARS }, (_, bar) => {
    const peak = Math.max(...samples.subarray(bar * stretch, (bar + 1) * stretch));
    return Math.round((100 * peak) / LOUDEST);
  });
  return { name: 'Voice message.wav', type: 'voice', waveform, data: toWav(samples) };
}
