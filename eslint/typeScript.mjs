import tseslint from 'typescript-eslint';
import {
  phoneFiles,
  root,
  serverFiles,
  testFiles,
  toolingFiles,
  typeScriptFiles,
} from './files.mjs';

export const doubleCast = {
  selector: 'TSAsExpression > TSAsExpression > TSUnknownKeyword',
  message: 'Narrow or parse the value instead of casting it through unknown.',
};

function typeChecked(files, project) {
  return {
    files,
    ignores: testFiles,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project, tsconfigRootDir: root } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  };
}

export const typeScriptRules = [
  {
    files: typeScriptFiles,
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-restricted-syntax': ['error', doubleCast],
    },
  },
  // One project for each part, so that linting a few files loads only the types that they need.
  typeChecked(phoneFiles, 'tsconfig.json'),
  typeChecked(serverFiles, 'backend/tsconfig.json'),
  typeChecked(['backend/browser/**/*.ts'], 'backend/browser/tsconfig.json'),
  typeChecked(toolingFiles, 'dev/tsconfig.json'),
];
