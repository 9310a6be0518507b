import { avatarColors } from '../../theme/tokens';

// Hermes has no Intl.Segmenter. This matches a flag, or one visible character with what clings to
// it: accents, a skin tone, a region's tags and joined emoji.
const FIRST_CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^\s\p{Cf}\p{M}](?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D\S)*/u;

/** The first character of a name as a reader sees it, in capitals where the script has them. */
export function firstLetterOf(name: string): string {
  const character = FIRST_CHARACTER.exec(name)?.[0] ?? '?';
  const capital = character.toUpperCase();
  // "ß" would become two letters.
  return capital.length === character.length ? capital : character;
}

/** The same pair for a member on every phone. A sender's name is written in the fill. */
export function avatarColorsFor(userId: string): { fill: string; letter: string } {
  const sum = [...userId].reduce((total, character) => total + character.charCodeAt(0), 0);
  return avatarColors[sum % avatarColors.length] ?? avatarColors[0];
}
