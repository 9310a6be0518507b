import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { colors, fonts, cornerRadius, spacing, typeScale } from './src/shared/theme/tokens';

const fontSize = Object.fromEntries(
  Object.entries(typeScale).map(([name, { size, lineHeight }]): [string, [string, string]] => [
    name,
    [`${size}px`, `${lineHeight}px`],
  ]),
);

function inPixels(values: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));
}

// A component class, so that a taller `min-h-*` utility always wins over it.
const touchTarget = plugin((tailwind) => {
  tailwind.addComponents({ '.touch-target': { minHeight: '44px', minWidth: '44px' } });
});

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  plugins: [touchTarget],
  // `font-bold` names a family. A weight on top of it would make Android fall back to its own font.
  corePlugins: { fontWeight: false },
  theme: {
    colors,
    // `text-input` has no line height, which would push a field's text off centre on iOS.
    fontSize: { ...fontSize, input: `${typeScale.body.size}px` },
    extend: { borderRadius: inPixels(cornerRadius), fontFamily: fonts, spacing: inPixels(spacing) },
  },
} satisfies Config;
