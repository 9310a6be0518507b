import path from 'node:path';

export const root = path.resolve(import.meta.dirname, '..');

export const typeScriptFiles = ['**/*.{ts,tsx}'];
export const testFiles = ['**/*.test.{ts,tsx}'];
export const appFiles = ['index.ts', 'src/**/*.{ts,tsx}'];
/** Everything that ends up in a phone's bundle. */
export const phoneFiles = [...appFiles, 'contract/src/**/*.ts'];
export const serverFiles = ['backend/src/**/*.ts'];
export const toolingFiles = ['{bench,dev,e2e}/**/*.{ts,tsx}'];
