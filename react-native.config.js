module.exports = {
  dependencies: {
    // Only iOS needs CallKit, and this library throws on Android's New Architecture.
    'react-native-callkeep': { platforms: { android: null } },
  },
};
