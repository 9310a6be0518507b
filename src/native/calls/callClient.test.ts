import { PermissionsAndroid, Platform } from 'react-native';
import type { NotificationCenter } from '../NotificationCenter';
import { createCallClient } from './callClient';

jest.mock('react-native-callkeep', () => ({ AudioSessionMode: {} }));
jest.mock('react-native-webrtc', () => ({}));

function clientOnAndroid(apiLevel: number) {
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
