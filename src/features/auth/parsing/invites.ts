import { INVITE_ALPHABET, INVITE_CODE_LENGTH, normalizeInviteCode } from '@porchlight/contract';
import { normalizeAddress } from './addresses';
import { findLinks } from './links';
import { wordsOf } from './pastedText';

export type PastedInvite =
  | { found: 'link'; code: string; address: string }
  /** The address is a guess from the rest of the message, for the member to check. */
  | { found: 'code'; code: string; address: string | null }
  | { found: 'nothing'; problem: 'noInvite' | 'notAnInvite' | 'brokenLink' | 'lookAlike' };

const CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const CODE_SHAPE = new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`);

const GROUP = `[${INVITE_ALPHABET}]{4}`;
const DASH = '[\\u2010-\\u2015\\u2212-]';
/** "that went fast" could be a code too, so in a sentence one has dashes, capitals or a digit. */
const CODES_IN_A_SENTENCE = [
  new RegExp(`\\b${GROUP}${DASH}${GROUP}${DASH}${GROUP}\\b`, 'i'),
  new RegExp(`\\b(?=[a-z]*\\d)(?:${GROUP}){3}\\b`, 'i'),
  new RegExp(`\\b${GROUP} ?${GROUP} ?${GROUP}\\b`),
];

const LOOKS_LIKE_ADDRESS = /^(https?:\/\/|localhost\b|(\d+\.){3}\d+|[^/]+\.[a-z]{2})/i;

/** A word may be stuck to the end of a link. */
function codeOfLink(spelled: string): string {
  return normalizeInviteCode(spelled).slice(0, INVITE_CODE_LENGTH);
}

function readInviteLink(text: string): PastedInvite | null {
  const links = findLinks(text)
    .filter(({ kind }) => kind === 'join')
    .map(({ address, code }) => ({ address, code: codeOfLink(code) }));
  // Other sites have /join/ links too, so the one whose code looks most like ours wins.
  const link =
    links.find(({ code }) => CODE.test(code)) ?? links.find(({ code }) => CODE_SHAPE.test(code));
  return link ? { found: 'link', ...link } : null;
}

function findCode(sentence: string): string | undefined {
  if (CODE.test(normalizeInviteCode(sentence))) return sentence;
  return CODES_IN_A_SENTENCE.map((pattern) => pattern.exec(sentence)?.[0]).find(Boolean);
}

function addressNearest(spelledCode: string, words: string[]): string | null {
  const [firstGroup = ''] = spelledCode.split(' ');
  const codePlace = words.findIndex((word) => word.includes(firstGroup));
  const distance = (word: string): number => Math.abs(words.indexOf(word) - codePlace);
  const addresses = words
    .filter((word) => LOOKS_LIKE_ADDRESS.test(word))
    .sort((first, second) => distance(first) - distance(second));
  return addresses.map(normalizeAddress).find(Boolean) ?? null;
}

/** Finds the invite in whatever was typed or pasted, or says why there is none. */
export function readInvite(text: string): PastedInvite {
  const link = readInviteLink(text);
  if (link) return link;

  const words = wordsOf(text);
  const sentence = words.filter((word) => !LOOKS_LIKE_ADDRESS.test(word)).join(' ');
  const code = findCode(sentence);
  if (code) {
    return { found: 'code', code: normalizeInviteCode(code), address: addressNearest(code, words) };
  }

  if (words.length === 0) return { found: 'nothing', problem: 'noInvite' };
  if (findLinks(text).length > 0) return { found: 'nothing', problem: 'brokenLink' };
  const isMistyped = CODE_SHAPE.test(normalizeInviteCode(sentence)) && /\d/.test(sentence);
  return { found: 'nothing', problem: isMistyped ? 'lookAlike' : 'notAnInvite' };
}
