import { RESET_CODE_LENGTH } from '@porchlight/contract';
import { findLinks, type ServerLink } from './links';

const CODE = new RegExp(`^[\\da-f]{${RESET_CODE_LENGTH}}`, 'i');

/** Finds a whole reset link in whatever was pasted. A word may be stuck to its end. */
export function readResetLink(text: string): ServerLink | null {
  const link = findLinks(text).find(({ kind, code }) => kind === 'reset' && CODE.test(code));
  return link ? { ...link, code: link.code.slice(0, RESET_CODE_LENGTH) } : null;
}
