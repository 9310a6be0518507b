import { avatarColors, colors } from './tokens';

const WCAG_MINIMUM = 4.5;

function luminance(hex: string) {
  const channel = (start: number) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrast(first: string, second: string) {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe('contrast', () => {
  const surfaces = [
    'page',
    'bar',
    'card',
    'field',
    'quiet',
    'bubble-own',
    'bubble-friend',
  ] as const;

  it.each(['primary', 'secondary', 'hint', 'action', 'live', 'knock', 'danger'] as const)(
    'keeps %s text legible on every surface',
    (tone) => {
      const worst = Math.min(...surfaces.map((surface) => contrast(colors[tone], colors[surface])));
      expect(worst).toBeGreaterThanOrEqual(WCAG_MINIMUM);
    },
  );

  it.each(['action', 'live', 'knock', 'danger'] as const)('keeps a label legible on %s', (fill) => {
    expect(contrast(colors[`on-${fill}`], colors[fill])).toBeGreaterThanOrEqual(WCAG_MINIMUM);
  });

  it.each(avatarColors)('keeps an avatar’s letter legible on $fill', ({ fill, letter }) => {
    expect(contrast(letter, fill)).toBeGreaterThanOrEqual(WCAG_MINIMUM);
  });
});
