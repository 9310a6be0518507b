import { fireEvent, render, screen } from '@testing-library/react-native';
import { PermissionsAndroid, PixelRatio, Platform } from 'react-native';
import { RTCView } from 'react-native-webrtc';
import type { NotificationCenter } from '../NotificationCenter';
import { createCallClient } from './callClient';

jest.mock('react-native-callkeep', () => ({ AudioSessionMode: {} }));
jest.mock('react-native-webrtc', () => ({ RTCView: 'RTCView' }));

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
