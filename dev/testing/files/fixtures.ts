import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { UploadFields } from '@porchlight/contract';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';

export interface TestFile extends UploadFields {
  data: Buffer;
  /** The name on the file's own part of the form. */
  name: string;
  poster?: Buffer;
}

interface PhotoOptions {
  format?: 'jpeg' | 'png' | 'webp';
  width?: number;
  height?: number;
  /** As in EXIF, where 6 means "turn clockwise to view". */
  orientation?: number;
}

const LOCATION = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 2772/100' } };

/** A photo with a location. As stored, its left half is white and its right half is black. */
export async function drawPhoto(options: PhotoOptions = {}): Promise<TestFile> {
  const { format = 'jpeg', width = 80, height = 60, orientation = 1 } = options;
  const data = await sharp({
    create: { width: width / 2, height, channels: 3, background: 'white' },
  })
    .extend({ right: width / 2, background: 'black' })
    .withMetadata({ orientation })
    .withExifMerge(LOCATION)
    .toFormat(format)
    .toBuffer();
  return { data, name: `lake.${format}` };
}

/** Three frames of grey, shown for 100, 200 and 300 ms. */
export async function drawAnimation(
  format: 'gif' | 'webp',
  width = 40,
  height = 20,
): Promise<TestFile> {
  const frames = [0, 120, 240].map((shade) => Buffer.alloc(width * height * 3, shade));
  const raw = { width, height: height * frames.length, channels: 3, pageHeight: height } as const;
  const data = await sharp(Buffer.concat(frames), { raw })
    .toFormat(format, { delay: [100, 200, 300] })
    .toBuffer();
  return { data, name: `wave.${format}` };
}

/** One of the two-second recordings that `clips/make.sh` describes. */
export function clip(name: string): TestFile {
  return { data: readFileSync(join(__dirname, 'clips', name)), name };
}

export function readRecording(data: Buffer): Input {
  return new Input({ source: new BufferSource(data), formats: ALL_FORMATS });
}
