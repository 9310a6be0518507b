import { Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['android', 'contextClick'],
  ['ios', 'impactLight'],
] as const)('taps on %s with its %s', (system, type) => {
  jest.replaceProperty(Platform, 'OS', system);

  haptics.light();

  expect(jest.mocked(HapticFeedback).trigger.mock.lastCall).toEqual([type]);
});
