import { DeviceEventEmitter, NativeModules } from 'react-native';
import { RTCAudioSession } from 'react-native-webrtc';
import { aCallNotice } from '../../../dev/testing/calls/aCallNotice';
import { CallKit } from './CallKit';

// The library's own JavaScript runs, because it reorders and filters what it is given.
jest.mock('react-native-callkeep', () => {
  jest.requireActual('react-native').NativeModules.RNCallKeep = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    setup: jest.fn(),
    startCall: jest.fn(),
    endCall: jest.fn(),
    setMutedCall: jest.fn(),
    updateDisplay: jest.fn(),
    reportConnectedOutgoingCallWithUUID: jest.fn(),
  };
  return jest.requireActual('react-native-callkeep');
});
jest.mock('react-native-webrtc', () => ({
  RTCAudioSession: { audioSessionDidActivate: jest.fn(), audioSessionDidDeactivate: jest.fn() },
}));

const native = NativeModules.RNCallKeep as Record<
  'startCall' | 'endCall' | 'setMutedCall' | 'updateDisplay',
  jest.Mock<void, [string, ...unknown[]]>
>;
let callKit: CallKit;
let callUUID: string;
let commands: string[];

beforeEach(() => {
  jest.clearAllMocks();
  commands = [];
  callKit = new CallKit();
  callKit.onCommand((command) => commands.push(command));
  callKit.show(aCallNotice());
  [callUUID] = native.startCall.mock.lastCall!;
});

afterEach(() => DeviceEventEmitter.removeAllListeners());

function report(event: string, details?: object) {
  DeviceEventEmitter.emit(`RNCallKeep${event}`, details);
}

it('starts one call under the room’s name, however often it is updated', () => {
  callKit.show(aCallNotice({ status: 'Reconnecting…' }));

  expect(native.startCall.mock.calls).toEqual([[callUUID, 'General', 'General', 'generic', false]]);
});

it('tells iOS that the call cannot be put on hold', () => {
  report('DidActivateAudioSession');

  expect(native.updateDisplay.mock.lastCall?.at(-1)).toMatchObject({ supportsHolding: false });
});

it.each([
  ['DidActivateAudioSession', 'audioSessionDidActivate'],
  ['DidDeactivateAudioSession', 'audioSessionDidDeactivate'],
] as const)('tells WebRTC of %s', (event, method) => {
  report(event);

  expect(jest.mocked(RTCAudioSession)[method].mock.calls).toHaveLength(1);
});

it('passes on the lock screen’s mute', () => {
  report('DidPerformSetMutedCallAction', { callUUID, muted: true });

  expect(commands).toEqual(['mute']);
});

it('passes on the lock screen’s hang-up', () => {
  report('PerformEndCallAction', { callUUID });

  expect(commands).toEqual(['leave']);
});

it('leaves when iOS drops all of the app’s calls', () => {
  report('ProviderReset');

  expect(commands).toEqual(['leave']);
});

it('shows the app’s mute', () => {
  callKit.show(aCallNotice({ isMuted: true }));

  expect(native.setMutedCall.mock.calls).toEqual([[callUUID, true]]);
});

it('does not take the echo of the app’s mute for a command', () => {
  callKit.show(aCallNotice({ isMuted: true }));

  report('DidPerformSetMutedCallAction', { callUUID, muted: true });

  expect(commands).toEqual([]);
});

it('puts the lock screen’s mute back for a member who only listens', () => {
  callKit.show(aCallNotice({ hasMicrophone: false, isMuted: true }));
  native.setMutedCall.mockClear();

  report('DidPerformSetMutedCallAction', { callUUID, muted: false });

  expect(native.setMutedCall.mock.calls).toEqual([[callUUID, true]]);
});

it('does not let the end of one call end the next', () => {
  callKit.hide();
  callKit.show(aCallNotice({ title: 'Trips' }));

  report('PerformEndCallAction', { callUUID });

  expect(native.endCall.mock.calls).toEqual([[callUUID]]);
  expect(commands).toEqual([]);
});
