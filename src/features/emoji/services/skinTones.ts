const MODIFIERS = {
  none: '',
  light: '\u{1F3FB}',
  mediumLight: '\u{1F3FC}',
  medium: '\u{1F3FD}',
  mediumDark: '\u{1F3FE}',
  dark: '\u{1F3FF}',
} as const;

export type SkinTone = keyof typeof MODIFIERS;

export const SKIN_TONES = Object.keys(MODIFIERS) as SkinTone[];

const JOINER = '\u200D';
const HANDSHAKE = '🤝';
const SKIN = /(\p{Emoji_Modifier_Base})\uFE0F?/u;

/** Everyone in the emoji gets the tone. The hands that join two people take none of their own. */
export function withSkinTone(emoji: string, tone: SkinTone): string {
  if (tone === 'none') return emoji;
  return emoji
    .split(JOINER)
    .map((part, index) =>
      index > 0 && part === HANDSHAKE ? part : part.replace(SKIN, `$1${MODIFIERS[tone]}`),
    )
    .join(JOINER);
}

export function withoutSkinTone(emoji: string): string {
  return emoji.replace(/\p{Emoji_Modifier}/gu, '');
}
