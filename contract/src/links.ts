export const APP_SCHEME = 'porchlight';

/** What the server's web pages link to, to open the app: `porchlight://join?server=…&code=…`. */
export function appLink(action: 'join' | 'reset', baseUrl: string, code: string): string {
  return `${APP_SCHEME}://${action}?server=${encodeURIComponent(baseUrl)}&code=${code}`;
}

/** A server's address as people read and type it. */
export function displayAddress(baseUrl: string): string {
  return baseUrl.replace(/^https:\/\//, '');
}
