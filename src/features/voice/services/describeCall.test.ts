import { t } from '../../../../dev/testing/wording';
import { JOINING } from './callState';
import { describeStatus, describeWhoIsIn } from './describeCall';

it.each([
  [[], false, 'Nobody is in voice'],
  [[], true, 'You are in voice'],
  [['Theo'], false, 'Theo is in voice'],
  [['Theo'], true, 'You and Theo are in voice'],
  [['Theo', 'Ines', 'Maya'], false, 'Theo and 2 others are in voice'],
])('names %j, with the member %s, as "%s"', (names, includesMe, expected) => {
  expect(describeWhoIsIn(names, includesMe, t)).toBe(expected);
});

it.each([
  [{ status: 'reconnecting', microphone: 'open' }, 'Reconnecting…'],
  [{ status: 'connected', microphone: 'denied' }, 'Listening only'],
  [{ status: 'connected', microphone: 'open' }, 'Muted'],
] as const)('describes a silent member with %j as "%s"', (state, expected) => {
  expect(describeStatus({ ...JOINING, isMuted: true, ...state }, t)).toBe(expected);
});
