import { LONGEST_VOICE_SECONDS, MEGABYTE } from '@porchlight/contract';
import {
  Conversion,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MovOutputFormat,
  MP3,
  Mp3OutputFormat,
  MP4,
  Mp4OutputFormat,
  OGG,
  OggOutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WAVE,
  WavOutputFormat,
  WEBM,
  WebMOutputFormat,
  type InputFormat,
  type OutputFormat,
  type StreamTargetChunk,
} from 'mediabunny';
import { STEP_BYTES, writeSteadily, type WriteChunk } from '../store/writeSteadily';
import type { Cleaned } from './Cleaned';

/** A recording is written in the container that it came in, so its name stays true. */
const CONTAINERS = new Map<InputFormat, OutputFormat>([
  // An index at the start would mean holding the whole video in memory. Players use Range instead.
  [MP4, new Mp4OutputFormat({ fastStart: false })],
  [QTFF, new MovOutputFormat({ fastStart: false })],
  [WEBM, new WebMOutputFormat()],
  [OGG, new OggOutputFormat()],
  [MP3, new Mp3OutputFormat()],
  [WAVE, new WavOutputFormat()],
]);

/** No real video passes these, but a damaged one can claim to. */
const LONGEST_EDGE = 16_384;
const LONGEST_VIDEO_SECONDS = 7 * 24 * 60 * 60;

/** A whole recording's stated duration can be off by a few packets. */
const STATED_DURATION_SLACK_SECONDS = 0.4;

// A member's odd file is nothing for the host's log.
Logging.level = LogLevel.Silent;

type Copy = Pick<Cleaned, 'path' | 'mime' | 'durationSec' | 'thumbnailPath'>;

function reading<Result>(path: string, read: (input: Input) => Promise<Result>): Promise<Result> {
  const source = new FilePathSource(path, {
    maxCacheSize: MEGABYTE,
    // A failed read-ahead would otherwise end the process. A read that matters fails by itself.
    handleUnhandledError: () => undefined,
  });
  const input = new Input({ source, formats: [...CONTAINERS.keys()] });
  return read(input).finally(() => input.dispose());
}

function toTarget(write: WriteChunk): StreamTarget {
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ data, position }) => write(data, position),
  });
  return new StreamTarget(stream, { chunked: true, chunkSize: STEP_BYTES });
}

/** A conversion would quietly copy what there is of a file that was cut short. */
async function requireWhole(input: Input): Promise<void> {
  const statedEnd = (await input.getDurationFromMetadata()) ?? 0;
  const missingSeconds = statedEnd - (await input.computeDuration());
  if (missingSeconds > STATED_DURATION_SLACK_SECONDS) {
    throw new Error('The recording is cut short.');
  }
}

/** Copies the picture and sound as they are. Tags and data tracks, which hold locations, stay out. */
async function copyPackets(input: Input, output: Output): Promise<void> {
  const copy = { mode: 'forced', shiftTolerance: Infinity } as const;
  const conversion = await Conversion.init({ input, output, copy, tags: {}, showWarnings: false });
  // A spare track may go, such as an iPhone's spatial sound, but never all the sound or picture.
  const keptTypes = conversion.utilizedTracks.map((track) => track.type);
  if (conversion.discardedTracks.some(({ track }) => !keptTypes.includes(track.type))) {
    throw new Error('The recording has a track that cannot be copied.');
  }
  await conversion.execute();
}

async function writeCopy(input: Input, source: string, kind: 'audio' | 'video'): Promise<Copy> {
  const format = CONTAINERS.get(await input.getFormat());
  if (!format) throw new Error('The recording is in an unknown container.');
  await requireWhole(input);
  const path = `${source}.clean`;
  await writeSteadily(path, (write) =>
    copyPackets(input, new Output({ format, target: toTarget(write) })),
  );

  const mime = format.mimeType.replace(/^\w+/, kind);
  return { path, mime, durationSec: await lengthOf(input), thumbnailPath: null };
}

async function lengthOf(input: Input): Promise<number> {
  return (await input.computeDuration()) - Math.max(0, await input.getFirstTimestamp());
}

/** Answers null for a recording with no picture. */
export function cleanVideo(source: string): Promise<Cleaned | null> {
  return reading(source, async (input) => {
    const track = await input.getPrimaryVideoTrack();
    if (!track || (await lengthOf(input)) > LONGEST_VIDEO_SECONDS) return null;
    const size = { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
    if (![size.width, size.height].every((edge) => edge > 0 && edge <= LONGEST_EDGE)) return null;
    return { type: 'video', ...size, ...(await writeCopy(input, source, 'video')) };
  });
}

/** Answers null for anything but a short recording of sound alone. */
export function cleanVoiceClip(source: string): Promise<Cleaned | null> {
  return reading(source, async (input) => {
    const isSoundAlone =
      (await input.getPrimaryAudioTrack()) && !(await input.getPrimaryVideoTrack());
    if (!isSoundAlone || (await lengthOf(input)) > LONGEST_VOICE_SECONDS) return null;
    return {
      type: 'voice',
      width: null,
      height: null,
      ...(await writeCopy(input, source, 'audio')),
    };
  });
}
