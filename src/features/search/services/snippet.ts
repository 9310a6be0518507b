import { fold, foldableParts, type Message } from '@porchlight/contract';

/** In characters as a reader counts them. */
const LENGTH = 80;
const LEAD_IN = 24;

export interface Stretch {
  text: string;
  isHit: boolean;
}

type Source = 'text' | 'poll' | 'file';

export interface Snippet {
  /** Where the first hit is. */
  source: Source;
  stretches: Stretch[];
}

interface Passage {
  source: Source;
  text: string;
}

function passagesOf({ body, poll, attachments }: Message): Passage[] {
  const pollTexts = poll ? [poll.question, ...poll.options] : [];
  return [
    { source: 'text', text: body },
    ...pollTexts.map((text): Passage => ({ source: 'poll', text })),
    ...attachments.map(({ fileName }): Passage => ({ source: 'file', text: fileName })),
  ];
}

/** The first passage that has each word, in the message's order. */
function passagesWith(words: string[], message: Message): Passage[] {
  const passages = passagesOf(message);
  const folded = passages.map(({ text }) => fold(text));
  const places = words.map((word) => folded.findIndex((text) => text.includes(word)));
  return passages.filter((_, place) => places.includes(place));
}

/** One stretch a character. Folding changes lengths, so each folded unit remembers its character. */
function markHits(text: string, words: string[]): Stretch[] {
  const characters = foldableParts(text).map((part) => ({ text: part, isHit: false }));
  const origins: Stretch[] = [];
  let folded = '';
  for (const character of characters) {
    folded += fold(character.text);
    while (origins.length < folded.length) origins.push(character);
  }
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      for (const character of origins.slice(at, at + word.length)) character.isHit = true;
    }
  }
  return characters;
}

/** Cuts between words, where the script has spaces. */
function cutAroundFirstHit(characters: Stretch[]): Stretch[] {
  const texts = characters.map(({ text }) => text);
  const firstHit = characters.findIndex(({ isHit }) => isHit);

  let start = Math.max(0, firstHit - LEAD_IN);
  const spaceBefore = texts.indexOf(' ', start - 1);
  if (start > 0 && spaceBefore >= 0 && spaceBefore < firstHit) start = spaceBefore + 1;

  let end = start + LENGTH;
  const spaceAfter = texts.lastIndexOf(' ', end);
  if (end < texts.length && spaceAfter > firstHit) end = spaceAfter;

  const ellipsisIf = (isCut: boolean): Stretch[] => (isCut ? [{ text: '…', isHit: false }] : []);
  return [
    ...ellipsisIf(start > 0),
    ...characters.slice(start, end),
    ...ellipsisIf(end < texts.length),
  ];
}

function joinNeighbours(characters: Stretch[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const { text, isHit } of characters) {
    const last = stretches.at(-1);
    if (last?.isHit === isHit) last.text += text;
    else stretches.push({ text, isHit });
  }
  return stretches;
}

/** The part of a message that shows why it was found. `words` are folded. */
export function snippetOf(message: Message, words: string[]): Snippet {
  const passages = passagesWith(words, message);
  const line = passages.map(({ text }) => text.replace(/\s+/g, ' ')).join(' · ');
  return {
    source: passages[0]?.source ?? 'text',
    stretches: joinNeighbours(cutAroundFirstHit(markHits(line, words))),
  };
}
