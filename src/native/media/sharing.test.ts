import { sharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/caches' }));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('@react-native-documents/picker', () => ({
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-share', () => ({}));

const { saveAsset } = jest.requireMock('@react-native-camera-roll/camera-roll').CameraRoll;
const { saveDocuments } = jest.requireMock('@react-native-documents/picker');
const file = { path: 'downloads/a/List #1.pdf', mime: 'application/pdf' };

function unableToSave(domain: string) {
  return Object.assign(new Error('Unable to save'), { code: 'E_UNABLE_TO_SAVE', domain });
}

it('saves a copy of a file under its name, from an address that escapes it', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  expect(await sharing.saveToFiles(file)).toBe(true);
  expect(saveDocuments.mock.lastCall).toMatchObject([
    {
      sourceUris: ['file:///caches/downloads/a/List%20%231.pdf'],
      fileName: 'List #1.pdf',
      copy: true,
    },
  ]);
});

it('takes backing out of saving as no error', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await sharing.saveToFiles(file)).toBe(false);
});

it('reports a file that could not be written', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);

  await expect(sharing.saveToFiles(file)).rejects.toThrow('No output stream');
});

it('takes a photo as saved when iOS only refuses to read it back', async () => {
  saveAsset.mockRejectedValue(unableToSave('RCTErrorDomain'));

  await expect(sharing.saveToPhotos(file)).resolves.toBeUndefined();
});

it('reports a photo that the library turned down', async () => {
  saveAsset.mockRejectedValue(unableToSave('PHPhotosErrorDomain'));

  await expect(sharing.saveToPhotos(file)).rejects.toThrow('Unable to save');
});
