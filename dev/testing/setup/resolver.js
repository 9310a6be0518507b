const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** Jest takes one resolver, and both React Native and Reanimated bring their own. */
module.exports = (request, options) =>
  resolveForReanimated(request, {
    ...options,
    defaultResolver: (name, adjusted) =>
      resolveForReactNative(name, { ...adjusted, defaultResolver: options.defaultResolver }),
  });
