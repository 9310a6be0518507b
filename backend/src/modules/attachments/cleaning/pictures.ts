import { MEDIA_LIMITS } from '@porchlight/contract';
import sharp, { type Metadata, type ResizeOptions, type Sharp } from 'sharp';
import type { Cleaned, StillPurpose } from './Cleaned';

const PHOTO_SIZE: ResizeOptions = {
  width: MEDIA_LIMITS.photoEdge,
  height: MEDIA_LIMITS.photoEdge,
  fit: 'inside',
  withoutEnlargement: true,
};
const STILL_SIZES: Record<StillPurpose, ResizeOptions> = {
  // Tiles and bubbles crop a picture, so its shorter edge decides how sharp it looks.
  thumbnail: { width: 480, height: 480, fit: 'outside', withoutEnlargement: true },
  avatar: { width: 512, height: 512, fit: 'cover' },
};

/** A plain JPEG shrinks as it is read, so even a 200-megapixel camera's costs little. */
const MOST_PIXELS = { plainJpeg: 210e6, otherFrame: 50e6, allFrames: 500e6 };
const LONGEST_EDGE = 65_500;

// Each picture is read once, and the other cores are left to chat.
sharp.cache(false);
sharp.concurrency(1);

function isAbsurd({ format, isProgressive, width, height, pages = 1 }: Metadata): boolean {
  const isPlainJpeg = format === 'jpeg' && !isProgressive;
  return (
    Math.max(width, height) > LONGEST_EDGE ||
    width * height > (isPlainJpeg ? MOST_PIXELS.plainJpeg : MOST_PIXELS.otherFrame) ||
    width * height * pages > MOST_PIXELS.allFrames
  );
}

/** Reads the header alone, so that a small file which claims a vast size is never decoded. */
async function readHeader(path: string): Promise<Metadata> {
  const header = await sharp(path, { failOn: 'error' }).metadata();
  if (isAbsurd(header)) throw new Error('The picture is too large to decode.');
  return header;
}

/** sharp writes no metadata unless asked to, which is what removes the location. */
function upright(path: string, { animated = false } = {}): Sharp {
  // Many cameras write JPEGs that draw a warning and show perfectly well.
  return sharp(path, { animated, failOn: 'error', limitInputPixels: MOST_PIXELS.allFrames })
    .autoOrient()
    .timeout({ seconds: 40 });
}

function inSameFormat(picture: Sharp, { format, isPalette }: Metadata): Sharp {
  if (format === 'gif') return picture.gif({ effort: 1 });
  if (format === 'png') return picture.png({ palette: isPalette, adaptiveFiltering: !isPalette });
  if (format === 'webp') return picture.webp({ quality: 85, effort: 2 });
  return picture.jpeg({ quality: 85 });
}

export async function writeStill(source: string, purpose: StillPurpose): Promise<string> {
  const path = `${source}.still`;
  await readHeader(source);
  await upright(source).resize(STILL_SIZES[purpose]).webp({ quality: 78, effort: 2 }).toFile(path);
  return path;
}

export async function cleanPhoto(source: string, mime: string): Promise<Cleaned> {
  const path = `${source}.clean`;
  const header = await readHeader(source);
  const photo = upright(source, { animated: true }).resize(PHOTO_SIZE);
  const { width, height, pageHeight } = await inSameFormat(photo, header).toFile(path);
  return {
    type: 'photo',
    mime,
    path,
    thumbnailPath: await writeStill(path, 'thumbnail'),
    durationSec: null,
    width,
    // To sharp, an animation is its frames stacked.
    height: pageHeight ?? height,
  };
}
