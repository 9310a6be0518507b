const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Matches everything in one of the repository's top folders. */
function topFolder(name) {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: ['.cache', 'backend', 'data'].map(topFolder) },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  // tsconfig.json already names NativeWind's types.
  disableTypeScriptGeneration: true,
});
