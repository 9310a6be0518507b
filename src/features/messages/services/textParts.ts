import { countOnlyEmoji, findMentions, type Message } from '@porchlight/contract';
import { find } from 'linkifyjs';

const MOST_LARGE_EMOJI = 3;
/**
 * What people write straight after a link, and linkify would take for part of it: a keyboard's smart
 * punctuation, the stops of other scripts, invisible marks and emoji.
 */
const ENDS_A_LINK = /[‘’“”«»…—。、，！？：；،؛؟।\u200B\u200E\u200F\p{Extended_Pictographic}]/gu;

interface Stretch {
  start: number;
  end: number;
}

export type Link = Stretch & { kind: 'link'; url: string };

export type TextPart =
  Link | (Stretch & { kind: 'mention'; username: string }) | (Stretch & { kind: 'plain' });

/** Web links only: any other scheme could start another app or open a file. */
export function findLinks(text: string): Link[] {
  const spaced = text.replace(ENDS_A_LINK, (character) => ' '.repeat(character.length));
  return find(spaced, 'url', { defaultProtocol: 'https' })
    .filter(({ href }) => /^https?:\/\//i.test(href))
    .map(({ start, end, href }) => ({ kind: 'link', start, end, url: href }));
}

/** The whole text, in order, cut where a link or a mention starts and ends. */
export function splitText(text: string): TextPart[] {
  const links = findLinks(text);
  const mentions = findMentions(text)
    .filter(({ start, end }) => !links.some((link) => start < link.end && link.start < end))
    .map((mention): TextPart => ({ kind: 'mention', ...mention }));

  const parts: TextPart[] = [];
  for (const part of [...links, ...mentions].sort((first, second) => first.start - second.start)) {
    parts.push({ kind: 'plain', start: parts.at(-1)?.end ?? 0, end: part.start }, part);
  }
  parts.push({ kind: 'plain', start: parts.at(-1)?.end ?? 0, end: text.length });
  return parts.filter(({ start, end }) => start < end);
}

export function isLargeEmoji({ kind, body }: Message): boolean {
  const count = countOnlyEmoji(body);
  return kind === 'text' && count > 0 && count <= MOST_LARGE_EMOJI;
}
