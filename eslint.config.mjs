import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import tailwindcss from 'eslint-plugin-tailwindcss';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { appFiles, testFiles } from './eslint/files.mjs';
import { importRules } from './eslint/imports.mjs';
import { phoneRules } from './eslint/phone.mjs';
import { typeScriptRules } from './eslint/typeScript.mjs';

export default defineConfig(
  globalIgnores(['.cache', 'android', 'coverage', 'data', 'ios', 'vendor', '**/dist']),
  {
    extends: [js.configs.recommended],
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 250],
      'no-warning-comments': 'error',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['dev/testing/**/*.js'], languageOptions: { globals: globals.jest } },
  { files: ['dev/preview/public/*.js'], languageOptions: { globals: globals.browser } },
  typeScriptRules,
  importRules,
  phoneRules,
  {
    files: [...appFiles, 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks, tailwindcss },
    // Every class comes from the Tailwind config, so there are no style sheets to search.
    settings: { tailwindcss: { callees: ['clsx'], classRegex: '[cC]lassName$', cssFiles: [] } },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'tailwindcss/no-contradicting-classname': 'error',
      'tailwindcss/no-custom-classname': 'error',
    },
  },
  {
    files: testFiles,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', '**.expect*'] }],
      'jest/no-commented-out-tests': 'error',
      'jest/no-disabled-tests': 'error',
    },
  },
);
