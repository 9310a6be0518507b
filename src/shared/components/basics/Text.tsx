import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

// Size, family and colour each come from one table, so no two classes set the same property.
const TONES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  hint: 'text-hint',
  idle: 'text-idle',
  action: 'text-action',
  live: 'text-live',
  knock: 'text-knock',
  danger: 'text-danger',
  white: 'text-white',
  'on-action': 'text-on-action',
  'on-live': 'text-on-live',
  'on-knock': 'text-on-knock',
  'on-danger': 'text-on-danger',
} as const;

const WEIGHTS = {
  regular: 'font-regular',
  medium: 'font-medium',
  bold: 'font-bold',
  display: 'font-display',
} as const;

// Titles are large already, so they grow less, and a long word still fits a narrow phone.
const VARIANTS = {
  hero: { size: 'text-hero', weight: 'display', maxScale: 1.25 },
  title: { size: 'text-title', weight: 'display', maxScale: 1.5 },
  heading: { size: 'text-heading', weight: 'display', maxScale: 1.75 },
  body: { size: 'text-body', weight: 'regular', maxScale: undefined },
  small: { size: 'text-small', weight: 'regular', maxScale: undefined },
  caption: { size: 'text-caption', weight: 'regular', maxScale: undefined },
} as const;

/** For text that never scrolls away, so that it leaves a small phone room for the rest. */
export const PINNED_TEXT_GROWTH = 1.4;

export type Tone = keyof typeof TONES;

interface SpanProps extends NativeTextProps {
  tone?: Tone;
  weight?: keyof typeof WEIGHTS;
}

export interface TextProps extends SpanProps {
  variant?: keyof typeof VARIANTS;
}

/** Size, weight and colour are props. `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  tone = 'primary',
  weight = VARIANTS[variant].weight,
  className,
  ...props
}: TextProps): ReactElement {
  const { size, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={clsx(size, WEIGHTS[weight], TONES[tone], className)}
      {...props}
    />
  );
}

/** A stretch inside a `Text`, such as a mention. It inherits whatever it does not set. */
export function Span({ tone, weight, className, ...props }: SpanProps): ReactElement {
  return (
    <NativeText
      className={clsx(weight && WEIGHTS[weight], tone && TONES[tone], className)}
      {...props}
    />
  );
}
