import { AppState, type AppStateStatus } from 'react-native';
import { lifecycle } from './lifecycle';

/** What a listener hears while an active app passes through each state in turn. */
function heardDuring(...states: AppStateStatus[]) {
  const heard: boolean[] = [];
  AppState.currentState = 'active';
  lifecycle.onChange((isForeground) => heard.push(isForeground));
  const [, report] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const state of states) {
    AppState.currentState = state;
    report(state);
  }
  return heard;
}

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('answers whether an app that is %s is in the foreground: %s', (state, expected) => {
  AppState.currentState = state;

  expect(lifecycle.isForeground()).toBe(expected);
});

it('reports leaving and returning once each', () => {
  expect(heardDuring('inactive', 'background', 'inactive', 'active')).toEqual([false, true]);
});

it('stays quiet while a system prompt covers the app', () => {
  expect(heardDuring('inactive', 'active')).toEqual([]);
});
