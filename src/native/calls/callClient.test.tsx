import { fireEvent, render, screen } from '@testing-library/react-native';
import { PermissionsAndroid, PixelRatio, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { RTCView } from 'react-native-webrtc';
import type { NotificationCenter } from '../NotificationCenter';
import { createCallClient } from './callClient';

jest.mock('react-native-callkeep', () => ({ AudioSessionMode: {} }));
jest.mock('react-native-webrtc', () => ({ RTCView: 'RTCView' }));
jest.mock('react-native-incall-manager', () => ({
  setForceSpeakerphoneOn: jest.fn(),
  setKeepScreenOn: jest.fn(),
}));

function clientOnAndroid(apiLevel = 36) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createCallClient({} as NotificationCenter);
}

afterEach(() => void jest.restoreAllMocks());

it.each([
  [30, []],
  [31, ['android.permission.BLUETOOTH_CONNECT']],
  [33, ['android.permission.BLUETOOTH_CONNECT', 'android.permission.POST_NOTIFICATIONS']],
])('on API level %i asks for %j', async (apiLevel, expected) => {
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

  await clientOnAndroid(apiLevel).prepare();

  expect(request.mock.calls.flat()).toEqual(expected);
});

it('gives the route back to the system when the speaker goes off', () => {
  const { audio } = clientOnAndroid();

  audio.setSpeaker(true);
  audio.setSpeaker(false);

  expect(jest.mocked(InCallManager).setForceSpeakerphoneOn.mock.calls).toEqual([[true], [null]]);
});

it('lets the display sleep in a call, unless a screen is being watched', () => {
  const { audio, keepDisplayOn } = clientOnAndroid();
  const { mock } = jest.mocked(InCallManager).setKeepScreenOn;

  audio.setSpeaker(false);
  expect(mock.lastCall).toEqual([false]);

  keepDisplayOn();
  audio.setSpeaker(false);
  expect(mock.lastCall).toEqual([true]);
});

it('draws every pixel of a screen that is larger than its place', () => {
  const { ScreenView } = clientOnAndroid();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  render(
    <ScreenView
      track={{ enabled: true }}
      size={{ width: 320, height: 180 }}
      onPicture={jest.fn()}
    />,
  );
  const video = screen.UNSAFE_getByType(RTCView);

  fireEvent(video, 'dimensionsChange', { nativeEvent: { width: 1920, height: 1080 } });

  expect(video).toHaveStyle({ width: 640, height: 360, transform: [{ scale: 0.5 }] });
});
