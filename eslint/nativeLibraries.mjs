import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { root } from './files.mjs';

const { dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));

/** The app's dependencies that carry code for Android or iOS. */
export const nativeLibraries = Object.keys(dependencies).filter((name) =>
  ['android', 'ios'].some((folder) => existsSync(path.join(root, 'node_modules', name, folder))),
);
