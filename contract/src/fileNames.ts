const LONGEST_NAME = 255;

/** Control characters, and the direction overrides that can disguise a name's extension. */
// eslint-disable-next-line no-control-regex
const HIDDEN_CHARACTERS = /[\u0000-\u001F\u007F-\u009F\u202A-\u202E\u2066-\u2069\uD800-\uDFFF]/gu;

function shorten(name: string, longest: number): string {
  const characters = Array.from(name);
  if (characters.length <= longest) return name;
  const extension = /\.\w{1,10}$/.exec(name)?.[0] ?? '';
  return characters.slice(0, longest - extension.length).join('') + extension;
}

/** The name as it was given, less anything that would make it a path or hide part of it. */
export function cleanFileName(given: string, longest: number = LONGEST_NAME): string {
  const lastPart = given.split(/[/\\]/).pop() ?? '';
  const name = lastPart.replace(HIDDEN_CHARACTERS, '').trim();
  return /^\.*$/.test(name) ? 'file' : shorten(name, longest);
}
