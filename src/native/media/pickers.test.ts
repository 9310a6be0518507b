import { MEDIA_LIMITS } from '@porchlight/contract';
import { Platform } from 'react-native';
import { sizes } from '../../../dev/testing/nativeFileSystem';
import { isKept } from '../../shared/device/pickers';
import { pickers } from './pickers';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/testing/nativeFileSystem'),
);
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-create-thumbnail', () => ({ createThumbnail: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const { launchImageLibrary } = jest.requireMock('react-native-image-picker');
const { createThumbnail } = jest.requireMock('react-native-create-thumbnail');
const { pick, keepLocalCopy } = jest.requireMock('@react-native-documents/picker');

afterEach(() => jest.resetAllMocks());

function pickFromLibrary(asset: object = {}, bytes = 1000) {
  sizes.set('/tmp/the lake.mov', bytes);
  const assets = [{ uri: 'file:///tmp/the%20lake.mov', fileName: '湖.mov', ...asset }];
  launchImageLibrary.mockResolvedValue({ assets });
  return pickers.fromLibrary({ limit: 10 });
}

it.each([
  ['ios', 0.8],
  ['android', 1],
] as const)('on %s, asks for 2,048 px at a quality of %d', async (system, quality) => {
  jest.replaceProperty(Platform, 'OS', system);

  await pickFromLibrary();

  expect(launchImageLibrary.mock.lastCall).toMatchObject([
    { maxWidth: 2048, maxHeight: 2048, quality },
  ]);
});

it('moves a picked file into the app’s own folder, and gives a relative path', async () => {
  const [file] = (await pickFromLibrary()).filter(isKept);

  expect(file).toMatchObject({ fileName: '湖.mov', path: `outgoing/${file!.id}.mov`, bytes: 1000 });
  expect([...sizes.keys()]).toEqual([`/documents/${file!.path}`]);
});

it('knows a video by its duration, and takes its shape from its poster', async () => {
  sizes.set('/tmp/still.jpg', 10);
  createThumbnail.mockResolvedValue({ path: 'file:///tmp/still.jpg', width: 720, height: 1280 });

  const picked = await pickFromLibrary({
    type: 'image/jpeg',
    duration: 8,
    width: 1920,
    height: 1080,
  });

  expect(picked).toMatchObject([{ type: 'video', width: 720, posterPath: expect.any(String) }]);
});

it.each([
  ['ios', /^\/documents\/outgoing\//],
  ['android', /^file:\/\/\/documents\/outgoing\//],
] as const)('on %s, names the video as the poster’s maker reads it', async (system, form) => {
  jest.replaceProperty(Platform, 'OS', system);

  await pickFromLibrary({ duration: 8 });

  expect(createThumbnail.mock.lastCall).toMatchObject([{ url: expect.stringMatching(form) }]);
});

it.each([
  ['ios', 1],
  ['android', 0],
] as const)('on %s, asks for %d posters of a video from the files', async (system, count) => {
  jest.replaceProperty(Platform, 'OS', system);
  sizes.set('/tmp/old.avi', 1000);
  pick.mockResolvedValue([{ name: 'old.avi', type: 'video/avi' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///tmp/old.avi' }]);

  expect(await pickers.fromFiles()).toMatchObject([{ fileName: 'old.avi', bytes: 1000 }]);
  expect(createThumbnail).toHaveBeenCalledTimes(count);
});

it('keeps a video that no poster can be made of', async () => {
  createThumbnail.mockRejectedValue(new Error('No decoder'));

  expect(await pickFromLibrary({ duration: 8 })).toMatchObject([
    { type: 'video', posterPath: null },
  ]);
});

it('refuses a file over 100 MB, and removes the picker’s copy', async () => {
  const picked = await pickFromLibrary({}, MEDIA_LIMITS.fileBytes + 1);

  expect([picked, sizes.size]).toEqual([[{ fileName: '湖.mov', refusal: 'tooLarge' }], 0]);
});

it('refuses a document over 100 MB without copying it', async () => {
  pick.mockResolvedValue([{ name: 'Backup.zip', size: MEDIA_LIMITS.fileBytes + 1 }]);

  expect(await pickers.fromFiles()).toEqual([{ fileName: 'Backup.zip', refusal: 'tooLarge' }]);
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('gives nothing when the member backs out of the file picker', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickers.fromFiles()).toEqual([]);
});
