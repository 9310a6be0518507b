/** Soft hyphens, zero-width characters and direction marks, which messengers slip into text. */
const INVISIBLE = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** It ends at a space, quote, bracket or comma. Only an IPv6 address keeps its brackets. */
const WORD = /(?:\[[\da-f]*:[\da-f:]+\]|[^\s<>()[\]{}"'`“”„‘’‚«»‹›「」*|,;!、。])+/gi;
const PUNCTUATION_AT_ENDS = /^[.:?¿¡_~–—-]+|[.:?_~–—-]+$/g;
const SCHEME = /(?:https?|porchlight):\/\//gi;

/** The text as it looks: nothing invisible, and full-width letters as ordinary ones. */
export function visibleText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE, '').trim();
}

/** The words of a message without the punctuation around them. A link is one word. */
export function wordsOf(text: string): string[] {
  const words = visibleText(text).replace(SCHEME, ' $&').match(WORD) ?? [];
  return words.map((word) => word.replace(PUNCTUATION_AT_ENDS, '')).filter(Boolean);
}
