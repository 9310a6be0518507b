import { Platform } from 'react-native';
import { sharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/caches' }));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('@react-native-documents/picker', () => ({ saveDocuments: jest.fn(async () => [{}]) }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const { saveAsset } = jest.requireMock('@react-native-camera-roll/camera-roll').CameraRoll;
const { saveDocuments } = jest.requireMock('@react-native-documents/picker');
const { open } = jest.requireMock('react-native-share');
const file = { path: 'downloads/a/List #1.pdf', mime: 'application/pdf' };

it('saves a file on Android under its name, from an address that escapes it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await sharing.saveToFiles(file)).toBe(true);
  expect(saveDocuments.mock.lastCall).toMatchObject([
    { sourceUris: ['file:///caches/downloads/a/List%20%231.pdf'], fileName: 'List #1.pdf' },
  ]);
});

it('takes backing out of saving on iOS as no error', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  open.mockRejectedValue({ code: 'CANCELLED' });

  expect(await sharing.saveToFiles(file)).toBe(false);
});

it('takes a photo as saved when iOS only refuses to read it back', async () => {
  saveAsset.mockRejectedValue({ code: 'E_UNABLE_TO_SAVE', domain: 'RCTErrorDomain' });

  await expect(sharing.saveToPhotos(file)).resolves.toBeUndefined();
});

it('reports a photo that the library turned down', async () => {
  const refusal = { code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' };
  saveAsset.mockRejectedValue(refusal);

  await expect(sharing.saveToPhotos(file)).rejects.toBe(refusal);
});
