import { HOUR, MINUTE } from '@porchlight/contract';
import { judgePresence, type Signs } from './presenceRule';

const after = (silence: number, signs: Partial<Signs> = {}) =>
  judgePresence({ lastSeenAt: 0, isInVoice: false, mode: 'auto', ...signs }, silence);

test.each([
  [0, 'around', 5 * MINUTE],
  [5 * MINUTE - 1, 'around', 1],
  [5 * MINUTE, 'away', 10 * MINUTE],
  [15 * MINUTE - 1, 'away', 1],
  [15 * MINUTE, 'offline', null],
])('after %i ms of silence a member is %s', (silence, state, changesIn) => {
  expect(after(silence)).toEqual({ state, changesIn });
});

test('a member who was never seen is offline', () => {
  expect(after(0, { lastSeenAt: null }).state).toBe('offline');
});

test('the away mode makes a member away at once', () => {
  expect(after(0, { mode: 'away' })).toEqual({ state: 'away', changesIn: 15 * MINUTE });
});

test('the away mode does not keep a member from going offline', () => {
  expect(after(15 * MINUTE, { mode: 'away' }).state).toBe('offline');
});

test('a call keeps a member around without any heartbeat', () => {
  expect(after(HOUR, { isInVoice: true })).toEqual({ state: 'around', changesIn: null });
});

test('a clock that steps back does not put off the next look', () => {
  expect(after(-HOUR).changesIn).toBe(5 * MINUTE);
});
