import { avatarColors } from '../../theme/tokens';
import { avatarColorsFor, firstLetterOf } from './avatarLook';

describe('an initial', () => {
  it.each([
    ['a lower-case letter', 'maya', 'M'],
    ['an accent typed apart', 'e\u0301mile', 'E\u0301'],
    ['a letter whose capital is two', 'ßam', 'ß'],
    ['Arabic behind a direction mark', ' \u200Fليلى', 'ل'],
    ['a Devanagari vowel sign', 'किरण', 'कि'],
    ['a rare Chinese character', '𠮷田', '𠮷'],
    ['a joined emoji with a skin tone', '👩🏽‍🚀 Ines', '👩🏽‍🚀'],
    ['two flags', '🇬🇭🇬🇧 Kofi', '🇬🇭'],
    ['nothing visible', '\u200B ', '?'],
  ])('is one whole character for %s', (_case, name, initial) => {
    expect(firstLetterOf(name)).toBe(initial);
  });
});

describe('avatar colours', () => {
  it('are all used across a group', () => {
    const fills = Array.from({ length: 20 }, (_, index) => avatarColorsFor(`member-${index}`).fill);
    expect(new Set(fills).size).toBe(avatarColors.length);
  });
});
