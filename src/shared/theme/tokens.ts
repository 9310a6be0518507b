/**
 * Every value of the look. Tailwind reads this file, so a key is also a class name:
 * `bg-card`, `text-on-action`, `rounded-field`.
 */
export const colors = {
  page: '#0c112e',
  bar: '#070b28',
  card: '#181d38',
  field: '#232846',
  quiet: '#2e3351',
  sky: '#1a3091',
  scrim: '#020310',
  'card-outline': 'rgba(255, 255, 255, 0.07)',
  'field-outline': '#6b7088',

  primary: '#dee0ff',
  secondary: '#c2c6d7',
  hint: '#a0aec0',
  idle: '#8c90a0',

  action: '#b0c6ff',
  'on-action': '#002d6e',
  /** Live sound only. */
  live: '#00e475',
  'on-live': '#003918',
  /** The logo, knocks and search hits. */
  knock: '#ffc978',
  'on-knock': '#452b00',
  /** Errors and leaving. */
  danger: '#ffb4ab',
  'on-danger': '#690005',

  'switch-on': '#558dff',
  'switch-off': '#424654',
  'bubble-own': '#2d3a70',
  'bubble-friend': '#1c213e',

  white: '#ffffff',
  black: '#000000',
  transparent: 'transparent',
} as const;

export const avatarColors = [
  { fill: '#f4b8e4', letter: '#4d1140' },
  { fill: '#8fdde7', letter: '#00363d' },
  { fill: '#ffd9a0', letter: '#452b00' },
  { fill: '#cdbdff', letter: '#31176e' },
  { fill: '#b5e6a8', letter: '#10380a' },
  { fill: '#ffb9a3', letter: '#561f0c' },
] as const;

/** Each weight is its own family, which is how Android finds a bundled font. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  bold: 'Inter-Bold',
  display: 'Manrope-ExtraBold',
} as const;

export const typeScale = {
  hero: { size: 40, lineHeight: 52 },
  title: { size: 28, lineHeight: 36 },
  heading: { size: 20, lineHeight: 28 },
  body: { size: 16, lineHeight: 23 },
  small: { size: 14, lineHeight: 20 },
  caption: { size: 12, lineHeight: 16 },
} as const;

/** A button is a pill on one line, and keeps these corners when its label wraps. */
export const cornerRadius = { field: 12, card: 16, bubble: 20, sheet: 24, button: 30 } as const;

/** Steps that Tailwind's grid of 4 skips: a large pill or a field, and the tab bar. */
export const spacing = { 13: 52, 18: 72 } as const;

export const motion = {
  pressedScale: 0.96,
  dimmedOpacity: 0.55,
  pressMilliseconds: 120,
  sheetMilliseconds: 220,
  pulseMilliseconds: 1400,
} as const;
