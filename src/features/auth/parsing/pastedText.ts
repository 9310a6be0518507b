import { visibleText } from '@porchlight/contract';

/** It ends at a space, quote, bracket or comma. Only an IPv6 address keeps its brackets. */
const WORD = /(?:\[[\da-f]*:[\da-f:]+\]|[^\s<>()[\]{}"'`“”„‘’‚«»‹›「」*|,;!、。])+/gi;
const PUNCTUATION_AT_ENDS = /^[.:?¿¡_~–—-]+|[.:?_~–—-]+$/g;
const SCHEME = /(?:https?|porchlight):\/\//gi;

/** The text as it looks: nothing invisible, and full-width letters as ordinary ones. */
export function plainText(text: string): string {
  return visibleText(text.normalize('NFKC'));
}

/** The words of a message without the punctuation around them. A link is one word. */
export function wordsOf(text: string): string[] {
  const words = plainText(text).replace(SCHEME, ' $&').match(WORD) ?? [];
  return words.map((word) => word.replace(PUNCTUATION_AT_ENDS, '')).filter(Boolean);
}
