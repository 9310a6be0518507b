// Redraws both phones' icons and launch images from assets/logo.svg: npx tsx dev/icons/draw.ts
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { cutRound, logo, sky, whiteLogo } from './artwork';

interface Picture {
  file: string;
  pixels: number;
  artwork: string;
  isOpaque?: boolean;
}

const androidDensities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const androidResources = [
  { kind: 'mipmap', name: 'ic_launcher', points: 48, artwork: cutRound(sky + logo(60)) },
  // A launcher may crop an adaptive icon to its middle 66 points.
  { kind: 'mipmap', name: 'ic_launcher_foreground', points: 108, artwork: logo(46) },
  { kind: 'mipmap', name: 'ic_launcher_background', points: 108, artwork: sky },
  { kind: 'drawable', name: 'ic_notification', points: 24, artwork: whiteLogo(100) },
  // Android 12 stretches a launch icon to 288 points. A third of that matches iOS.
  { kind: 'drawable', name: 'launch_logo', points: 288, artwork: logo(100 / 3) },
];

const iosImages = [
  { name: 'LaunchLogo', points: 96, artwork: logo(100) },
  { name: 'CallKitLogo', points: 40, artwork: whiteLogo(100) },
];

const iosFolder = 'ios/Porchlight/Images.xcassets';

const pictures: Picture[] = [
  ...androidResources.flatMap(({ kind, name, points, artwork }) =>
    Object.entries(androidDensities).map(([density, scale]) => ({
      file: `android/app/src/main/res/${kind}-${density}/${name}.png`,
      pixels: points * scale,
      artwork,
    })),
  ),
  ...iosImages.flatMap(({ name, points, artwork }) =>
    [2, 3].map((scale) => ({
      file: `${iosFolder}/${name}.imageset/${name}@${scale}x.png`,
      pixels: points * scale,
      artwork,
    })),
  ),
  {
    file: `${iosFolder}/AppIcon.appiconset/AppIcon.png`,
    pixels: 1024,
    artwork: sky + logo(68),
    // The App Store refuses an icon with an alpha channel.
    isOpaque: true,
  },
];

async function draw({ file, pixels, artwork, isOpaque }: Picture): Promise<void> {
  const size = `width="${pixels}" height="${pixels}" viewBox="0 0 100 100"`;
  const image = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${artwork}</svg>`),
  );
  await mkdir(path.dirname(file), { recursive: true });
  await (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(file);
}

void Promise.all(pictures.map(draw)).then(() => console.log(`Drew ${pictures.length} pictures.`));
