const PLAIN_ASCII = /^[ -~]*$/;

// Decomposing would turn ´ into a space, and let Korean's lone letters (ㅋㅠ) join into syllables.
const DECOMPOSABLE = /[^´\u3131-\u318E]+/g;

// Cyrillic й, ў and ї are letters of their own, and U+0338 is the stroke that makes = into ≠.
const ACCENTS = /(?!(?<=[иу])\u0306|(?<=і)\u0308|\u0338)[\u0300-\u036F]/g;

// Hebrew and Arabic are mostly written without their vowel points. U+0640 only stretches a word.
const VOWEL_POINTS = /(?=[\u0591-\u06ED])\p{Mn}|\u0640/gu;

// Arabic's and Persian's. In both runs, a code's last hexadecimal place is the digit's value.
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

// A keyboard turns two hyphens into one dash, so any run of them counts as one.
const DASHES = /[-\u2010-\u2015\u2212]+/g;

/** What Unicode does not take apart, under its plain spelling. The escapes are Hebrew's quotes. */
const VARIANTS = {
  "'": '‘’‚‛ʻʼ′´‹›\u05F3',
  '"': '“”„‟«»\u05F4',
  '~': '〜',
  ae: 'æ',
  d: 'đð',
  h: 'ħ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  th: 'þ',
  σ: 'ς',
  ك: 'ک',
  ي: 'یى',
};

const PLAIN_SPELLINGS = new Map(
  Object.entries(VARIANTS).flatMap(([plain, variants]) =>
    Array.from(variants, (variant) => [variant, plain] as const),
  ),
);
const ANY_VARIANT = new RegExp(`[${Object.values(VARIANTS).join('')}]`, 'g');

function foldUnicode(text: string): string {
  const bare = text
    .replace(DECOMPOSABLE, (run) => run.normalize('NFKD'))
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(VOWEL_POINTS, '')
    .replace(INVISIBLE, '')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ANY_VARIANT, (variant) => PLAIN_SPELLINGS.get(variant) ?? variant)
    .replace(/\s/g, ' ');
  // The marks that are left join their letters again, or か would be found inside が.
  return bare.normalize('NFC');
}

/**
 * Text as search compares it: without case, accents, width or smart punctuation, and with a plain
 * space for any white space. Messages are stored folded, so a change here needs them folded again.
 */
export function fold(text: string): string {
  return (PLAIN_ASCII.test(text) ? text.toLowerCase() : foldUnicode(text)).replace(DASHES, '-');
}

// A flag, a run of dashes or any one character, then its marks, skin tone, tags and joined parts.
const CLUSTER =
  /(?:\p{Regional_Indicator}{2}|[-\u2010-\u2015\u2212]+|[^])(?:\p{M}|\p{Emoji_Modifier}|[\u1160-\u11FF\uFF9E\uFF9F\u{E0020}-\u{E007F}]|\u200D\S?)*/gu;

/** Cuts text into parts that fold alone as they do together, to trace a match back to its place. */
export function foldableParts(text: string): string[] {
  return text.match(CLUSTER) ?? [];
}
