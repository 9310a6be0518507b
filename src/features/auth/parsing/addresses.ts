import { URL } from 'react-native-url-polyfill';

const WEB_SCHEME = /^https?:\/\//i;
/** Mistyped ones too, such as `https:/` and `https//`. */
const ANY_SCHEME = /^\w+(:\/|\/\/)/;
const LOCAL_HOST = /^(localhost|[\d.]+|\[.+\]|[^/:]+\.local)([:/]|$)/;

export function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Host, port and path, with no final slash. It has a scheme only if the word had one. */
export function normalizeAddress(word: string): string | null {
  const hasScheme = WEB_SCHEME.test(word);
  if (!hasScheme && ANY_SCHEME.test(word)) return null;

  const url = parseUrl(hasScheme ? word : `https://${word}`);
  // `friend.example@other.example` reads as one server and leads to another.
  if (!url || url.username || url.password) return null;
  return (hasScheme ? url.origin : url.host) + url.pathname.replace(/\/+$/, '');
}

/** Where requests go. A development build takes a bare local address to be plain HTTP. */
export function toBaseUrl(address: string, allowsPlainHttp: boolean): string {
  const isPlain = allowsPlainHttp && (address.startsWith('http://') || LOCAL_HOST.test(address));
  return `${isPlain ? 'http' : 'https'}://${address.replace(WEB_SCHEME, '')}`;
}
