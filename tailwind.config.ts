import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { colors, fonts, radii, typeScale } from './src/shared/theme/tokens';

const fontSize = Object.fromEntries(
  Object.entries(typeScale).map(([name, { size, lineHeight }]): [string, [string, string]] => [
    name,
    [`${size}px`, `${lineHeight}px`],
  ]),
);

const borderRadius = Object.fromEntries(
  Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  // `font-bold` names a family. A weight on top of it would make Android fall back to its own font.
  corePlugins: { fontWeight: false },
  theme: { colors, fontSize, extend: { borderRadius, fontFamily: fonts } },
} satisfies Config;
