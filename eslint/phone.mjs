// Tests run on Node and in Chromium, which have everything banned here, so none would notice.
import { phoneFiles, testFiles } from './files.mjs';
import { nativeLibraries } from './nativeLibraries.mjs';
import { doubleCast } from './typeScript.mjs';

const missingInHermes = 'Hermes does not have it.';

const browserGlobals = [
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const bannedGlobals = [
  ...browserGlobals.map((name) => ({ name, message: 'A phone has no DOM.' })),
  ...['crypto', 'TextDecoder'].map((name) => ({ name, message: missingInHermes })),
  ...['URL', 'URLSearchParams'].map((name) => ({
    name,
    message: "React Native's is incomplete. Import it from react-native-url-polyfill.",
  })),
];

const bannedProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((property) => ({ ...property, message: missingInHermes }));

const bannedSyntax = [
  {
    selector:
      'Literal[regex.flags=/v/], :matches(NewExpression, CallExpression)[callee.name="RegExp"][arguments.1.value=/v/]',
    message: 'Hermes does not have the v flag.',
  },
  {
    selector: [
      'BinaryExpression[left.property.name="OS"][right.value="web"]',
      'SwitchStatement[discriminant.property.name="OS"] > SwitchCase[test.value="web"]',
      'CallExpression[callee.object.name="Platform"] > ObjectExpression > Property[key.name="web"]',
    ].join(', '),
    message: "The app is written for phones. The browser's stand-ins belong in dev/preview/.",
  },
];

/** Native libraries that only draw, and that run unchanged in tests and in the preview. */
const viewLibraries = [
  '@react-native-vector-icons/ionicons',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

const deviceImports = {
  group: nativeLibraries.filter((name) => !viewLibraries.includes(name)),
  message: 'Only src/native/ imports it. Everything else goes through the Device.',
};

const browserImports = { group: ['react-dom', 'react-native-web'], message: 'A phone has no DOM.' };

export const phoneRules = [
  {
    files: phoneFiles,
    ignores: testFiles,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', { globals: bannedGlobals, checkGlobalObject: true }],
      'no-restricted-imports': ['error', { patterns: [browserImports, deviceImports] }],
      'no-restricted-properties': ['error', ...bannedProperties],
      'no-restricted-syntax': ['error', doubleCast, ...bannedSyntax],
    },
  },
  {
    files: ['index.ts', 'src/native/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns: [browserImports] }] },
  },
  {
    files: ['src/**/*.web.{js,ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: "Hand the browser's version in from dev/preview/." },
      ],
    },
  },
];
