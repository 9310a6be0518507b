import type { Tone } from '../basics/Text';

const BUTTON_VARIANTS = {
  action: { fill: 'bg-action', tone: 'on-action' },
  quiet: { fill: 'bg-quiet', tone: 'primary' },
  field: { fill: 'bg-field', tone: 'primary' },
  live: { fill: 'bg-live', tone: 'on-live' },
  knock: { fill: 'bg-knock', tone: 'on-knock' },
  danger: { fill: 'bg-danger', tone: 'on-danger' },
  plain: { fill: 'bg-transparent', tone: 'action' },
} as const;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

interface ButtonColors {
  fill: string;
  tone: Tone;
}

/** A disabled button turns grey instead of fading, so that a label such as "Offline" stays legible. */
export function buttonColors(
  variant: ButtonVariant,
  tone: Tone | undefined,
  isDisabled: boolean,
): ButtonColors {
  if (isDisabled) {
    return { fill: BUTTON_VARIANTS[variant === 'plain' ? 'plain' : 'quiet'].fill, tone: 'hint' };
  }
  const usual = BUTTON_VARIANTS[variant];
  return { fill: usual.fill, tone: tone ?? usual.tone };
}
