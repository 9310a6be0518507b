import sharp from 'sharp';
import type { TestFile } from '../../testing/files';

/** The sky's top and bottom, the mountains and the hills. */
const PALETTES = {
  dusk: ['#6a4aa8', '#ff9a6b', '#3b2a68', '#221848'],
  noon: ['#4d9de0', '#cfeeff', '#41806a', '#245240'],
  dawn: ['#f0897c', '#ffe3a3', '#a6475f', '#5c2848'],
  aurora: ['#22407a', '#6fd6c4', '#17305a', '#0d1b3d'],
  dunes: ['#8fc4e6', '#fdf0c8', '#c9995c', '#8a6438'],
  heather: ['#5f6fd8', '#f7bde0', '#434a9c', '#292c6b'],
} as const;

const SHAPES = { wide: [1600, 1100], tall: [1200, 1600] } as const;

/** A photo of mountains under a low sun. Each palette has a skyline of its own. */
export async function landscape(
  name: string,
  palette: keyof typeof PALETTES,
  shape: keyof typeof SHAPES = 'wide',
): Promise<TestFile> {
  const [top, horizon, mountains, hills] = PALETTES[palette];
  const [width, height] = SHAPES[shape];
  const shift = Object.keys(PALETTES).indexOf(palette);
  const drawing = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
        viewBox="0 0 160 110" preserveAspectRatio="xMidYMid slice">
      <linearGradient id="sky" x2="0" y2="0.75">
        <stop stop-color="${top}"/><stop offset="1" stop-color="${horizon}"/>
      </linearGradient>
      <rect width="160" height="110" fill="url(#sky)"/>
      <circle cx="${52 + ((shift * 37) % 62)}" cy="${48 - shift * 2}" r="13" fill="#fff" opacity="0.88"/>
      <path fill="${mountains}"
        d="M0 78 L${32 + shift * 5} ${46 + shift * 2} L${72 + shift * 2} 72 L${122 - shift * 3} ${40 + shift * 3} L160 70 V110 H0Z"/>
      <path fill="${hills}" d="M0 92 Q40 ${68 + shift * 2} 80 90 T160 84 V110 H0Z"/>
    </svg>`;
  return { name, data: await sharp(Buffer.from(drawing)).jpeg({ quality: 90 }).toBuffer() };
}
