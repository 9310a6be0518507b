import CallKeep from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';
import { aCallNotice } from '../../../dev/testing/calls/aCallNotice';
import { CallKit } from './CallKit';

jest.mock('react-native-callkeep', () => ({
  __esModule: true,
  AudioSessionMode: {},
  default: {
    setup: jest.fn(),
    addEventListener: jest.fn(),
    startCall: jest.fn(),
    endCall: jest.fn(),
    setMutedCall: jest.fn(),
    updateDisplay: jest.fn(),
    reportConnectedOutgoingCallWithUUID: jest.fn(),
  },
}));
jest.mock('react-native-webrtc', () => ({
  RTCAudioSession: { audioSessionDidActivate: jest.fn(), audioSessionDidDeactivate: jest.fn() },
}));

const library = jest.mocked(CallKeep);
let callKit: CallKit;
let callUUID: string;
let commands: string[];

beforeEach(() => {
  jest.clearAllMocks();
  commands = [];
  callKit = new CallKit();
  callKit.onCommand((command) => commands.push(command));
  callKit.show(aCallNotice());
  [callUUID] = library.startCall.mock.lastCall!;
});

function report(event: string, details?: object) {
  const [, handler] = library.addEventListener.mock.calls.find(([name]) => name === event)!;
  handler(details as never);
}

it('starts one call under the room’s name, however often it is updated', () => {
  callKit.show(aCallNotice({ status: 'Reconnecting…' }));

  expect(library.startCall.mock.calls).toEqual([[callUUID, 'General', 'General', 'generic']]);
});

it.each([
  ['didActivateAudioSession', 'audioSessionDidActivate'],
  ['didDeactivateAudioSession', 'audioSessionDidDeactivate'],
] as const)('tells WebRTC of %s', (event, method) => {
  report(event);

  expect(jest.mocked(RTCAudioSession)[method].mock.calls).toHaveLength(1);
});

it('passes on the lock screen’s mute and hang-up', () => {
  report('didPerformSetMutedCallAction', { callUUID, muted: true });
  report('endCall', { callUUID });

  expect(commands).toEqual(['mute', 'leave']);
});

it('shows the app’s mute, and does not take the echo for a command', () => {
  callKit.show(aCallNotice({ isMuted: true }));
  report('didPerformSetMutedCallAction', { callUUID, muted: true });

  expect(library.setMutedCall.mock.calls).toEqual([[callUUID, true]]);
  expect(commands).toEqual([]);
});

it('does not let the end of one call end the next', () => {
  callKit.hide();
  callKit.show(aCallNotice({ title: 'Trips' }));

  report('endCall', { callUUID });

  expect(library.endCall.mock.calls).toEqual([[callUUID]]);
  expect(commands).toEqual([]);
});
