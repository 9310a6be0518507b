// This loads most of React Native, which a test that draws nothing (a `.ts` file) can do without.
if (expect.getState().testPath.endsWith('.tsx')) {
  const { StyleSheet } = require('react-native-css-interop');

  // Under Jest, NativeWind leaves it to the test to teach React Native's components `className`.
  require('react-native-css-interop/dist/runtime/components');

  StyleSheet.registerCompiled(require(process.env.COMPILED_STYLES));
}
