// Each library's own stand-in for its native half.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's own is a mock that records every call, and React calls it for each component.
global.performance.now = Date.now;
