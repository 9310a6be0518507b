import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import postcss from 'postcss';
import tailwind from 'tailwindcss';

const ROOT = path.join(__dirname, '../../..');
const FONT_FOLDERS = [
  path.join(ROOT, 'assets/fonts'),
  path.join(ROOT, 'node_modules/@react-native-vector-icons/ionicons/fonts'),
];

export const METRO_CONFIG = path.join(ROOT, 'dev/preview/metro.config.js');
export const ENTRY_POINT = 'dev/preview/index';

/** The preview serves the files of all these folders side by side. */
export const STATIC_FOLDERS = [
  path.join(ROOT, 'dev/preview/public'),
  path.join(ROOT, 'assets'),
  ...FONT_FOLDERS,
];

/** The app's fonts and the Tailwind classes that it uses now. */
export async function compileStylesheet(): Promise<string> {
  const from = path.join(ROOT, 'global.css');
  const compiler = postcss(tailwind(path.join(ROOT, 'tailwind.config.ts')));
  const { css } = await compiler.process(await readFile(from), { from });
  const files = await Promise.all(FONT_FOLDERS.map((folder) => readdir(folder)));
  const fonts = files.flat().filter((file) => file.endsWith('.ttf'));
  return [...fonts.map(fontFace), css].join('\n');
}

/** As on the phones, a font's family is its file's name. */
function fontFace(file: string): string {
  return `@font-face { font-family: '${path.parse(file).name}'; src: url('${file}'); }`;
}
