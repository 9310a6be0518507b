const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LEFT_TO_RIGHT_MARK = '\u200E';
const ISOLATE_START = '\u2068';
const ISOLATE_END = '\u2069';

/** Keeps an Arabic or Hebrew name from turning the English sentence around it back to front. */
export function isolateDirection(value: string): string {
  if (!RIGHT_TO_LEFT_LETTER.test(value)) return value;
  return LEFT_TO_RIGHT_MARK + ISOLATE_START + value + ISOLATE_END;
}

/** Put ahead of left-to-right words, it keeps right-to-left letters in `text` from reordering them. */
export function leftToRightMarkFor(text: string): string {
  return RIGHT_TO_LEFT_LETTER.test(text) ? LEFT_TO_RIGHT_MARK : '';
}
