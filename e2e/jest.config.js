module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/e2e'],
  preset: './dev/testing/setup/nodePreset.js',
  globalSetup: '<rootDir>/e2e/harness/globalSetup.js',
  globalTeardown: '<rootDir>/e2e/harness/globalTeardown.js',
  // Each worker also runs a browser and a server.
  maxWorkers: '50%',
  testTimeout: 180_000,
};
