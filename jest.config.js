// Not UTC, so that code which mixes up local and universal time fails its tests.
process.env.TZ = 'America/New_York';

// Jest loads CommonJS only, and these ship ES modules, JSX or Flow.
const packagesToCompile = [
  '@?react-native[^/]*',
  '@notifee',
  '@react-navigation',
  '@shopify/flash-list',
  'emoji-regex',
  'nativewind',
  'standard-navigation',
  'uuid',
];

const shared = {
  roots: ['<rootDir>/backend', '<rootDir>/contract', '<rootDir>/dev', '<rootDir>/src'],
  modulePathIgnorePatterns: ['<rootDir>/backend/dist/'],
};

const server = {
  ...shared,
  displayName: 'server',
  preset: './dev/testing/setup/nodePreset.js',
  testMatch: ['<rootDir>/{backend,contract,dev}/**/*.test.ts'],
};

const app = {
  ...shared,
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  resolver: '<rootDir>/dev/testing/setup/resolver.js',
  globalSetup: '<rootDir>/dev/testing/setup/compileStyles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/dev/testing/setup/nativeViews.js',
    '<rootDir>/dev/testing/setup/network.js',
    '<rootDir>/dev/testing/setup/applyStyles.js',
  ],
  // Their builds for Node, which open real connections.
  moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${packagesToCompile.join('|')})/)`],
};

module.exports = {
  projects: [server, app],
  // A first test compiles React Native, perhaps on two busy cores.
  testTimeout: 120_000,
};
