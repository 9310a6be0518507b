import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => jest.mocked(request).mockClear());

it.each([
  ['ios', 18, 'camera', ['ios.permission.CAMERA']],
  ['ios', 18, 'addToPhotos', ['ios.permission.PHOTO_LIBRARY_ADD_ONLY']],
  ['android', 36, 'microphone', ['android.permission.RECORD_AUDIO']],
  ['android', 36, 'camera', []],
  ['android', 29, 'addToPhotos', []],
  ['android', 28, 'addToPhotos', ['android.permission.WRITE_EXTERNAL_STORAGE']],
] as const)('on %s %i, %s asks for %j', async (system, version, permission, asked) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(await permissions.request(permission)).toBe(true);
  expect(jest.mocked(request).mock.calls.flat()).toEqual(asked);
});

it.each(['denied', 'blocked', 'unavailable'] as const)('takes %s as a refusal', async (status) => {
  jest.mocked(request).mockResolvedValueOnce(status);

  expect(await permissions.request('microphone')).toBe(false);
});
