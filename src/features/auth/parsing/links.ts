import { APP_SCHEME } from '@porchlight/contract';
import { normalizeAddress, parseUrl } from './addresses';
import { wordsOf } from './pastedText';

/** Each comes as `<address>/<kind>/<code>`, and as the contract's `appLink`. */
const LINK_KINDS = ['join', 'reset'] as const;

const WEB_LINK = new RegExp(`^([^?#]+)/(${LINK_KINDS.join('|')})/([\\w-]*)`, 'i');

export interface ServerLink {
  kind: (typeof LINK_KINDS)[number];
  address: string;
  /** As the link spells it. It is empty or short if the link was cut off. */
  code: string;
}

type LinkParts = Partial<Record<keyof ServerLink, string | null>>;

function splitWebLink(word: string): LinkParts {
  const [, address, kind, code] = WEB_LINK.exec(word) ?? [];
  return { kind, address, code };
}

function splitAppLink(word: string): LinkParts {
  const url = parseUrl(word);
  const query = url?.searchParams;
  return { kind: url?.host, address: query?.get('server'), code: query?.get('code') };
}

function readLink(word: string): ServerLink | null {
  const isAppLink = word.toLowerCase().startsWith(`${APP_SCHEME}:`);
  const parts = isAppLink ? splitAppLink(word) : splitWebLink(word);
  const kind = LINK_KINDS.find((known) => known === parts.kind?.toLowerCase());
  const address = parts.address && normalizeAddress(parts.address);
  return kind && address ? { kind, address, code: parts.code ?? '' } : null;
}

/** Every link in the text that has the shape of one of ours. */
export function findLinks(text: string): ServerLink[] {
  return wordsOf(text).flatMap((word) => readLink(word) ?? []);
}

/** What an address field holds: one address, or a link that names its server. */
export function readAddress(text: string): string | null {
  const [link] = findLinks(text);
  if (link) return link.address;
  const [word, ...others] = wordsOf(text);
  return word && others.length === 0 ? normalizeAddress(word) : null;
}
