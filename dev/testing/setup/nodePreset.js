// Jest loads CommonJS only, and these ship ES modules.
const packagesToCompile = [
  '@borewit/text-codec',
  '@tokenizer/inflate',
  'emoji-regex',
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'uuid',
];

/** Jest's settings for code that runs on Node: the server's tests and the journeys. */
module.exports = {
  testEnvironment: 'node',
  transform: {
    '\\.(js|mjs|ts)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${packagesToCompile.join('|')})/)`],
  // Its package.json offers an entry point to `import` only.
  moduleNameMapper: { '^file-type$': require.resolve('file-type') },
};
