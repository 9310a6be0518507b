import { readFileSync } from 'node:fs';
import { colors } from '../../src/shared/theme/tokens';

// Every piece is SVG on a square 100 units wide, so a size is also a percentage.

const logoFile = readFileSync('assets/logo.svg', 'utf8');

export function logo(size: number): string {
  const inset = (100 - size) / 2;
  return logoFile.replace(
    '<svg',
    `<svg x="${inset}" y="${inset}" width="${size}" height="${size}"`,
  );
}

/** For the places where the system keeps only the shape, and tints it. */
export function whiteLogo(size: number): string {
  return logo(size).replaceAll(colors.knock, colors.white);
}

/** Welcome's sky, with the lantern's glow in the middle. */
export const sky = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${colors.sky}" />
    <stop offset="0.9" stop-color="${colors.page}" />
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="${colors.knock}" stop-opacity="0.26" />
    <stop offset="1" stop-color="${colors.knock}" stop-opacity="0" />
  </radialGradient>
  <rect width="100" height="100" fill="url(#sky)" />
  <circle cx="50" cy="54" r="36" fill="url(#glow)" />`;

export function cutRound(artwork: string): string {
  return `
    <clipPath id="round"><circle cx="50" cy="50" r="46" /></clipPath>
    <g clip-path="url(#round)">${artwork}</g>`;
}
