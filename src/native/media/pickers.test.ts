import { MEDIA_LIMITS } from '@porchlight/contract';
import { Platform } from 'react-native';
import { sizes, stat } from '../../../dev/testing/nativeFileSystem';
import { isKept } from '../../shared/device/pickers';
import { pickers } from './pickers';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/testing/nativeFileSystem'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('../permissions', () => ({ permissions: { request: jest.fn() } }));
jest.mock('react-native-create-thumbnail', () => ({ createThumbnail: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const { launchCamera, launchImageLibrary } = jest.requireMock('react-native-image-picker');
const { saveAsset } = jest.requireMock('@react-native-camera-roll/camera-roll').CameraRoll;
const { permissions } = jest.requireMock('../permissions');
const { createThumbnail } = jest.requireMock('react-native-create-thumbnail');
const { pick, keepLocalCopy } = jest.requireMock('@react-native-documents/picker');

afterEach(() => jest.resetAllMocks());

function pickFromLibrary(asset: object = {}, bytes = 1000) {
  sizes.set('/tmp/the lake.mov', bytes);
  const assets = [{ uri: 'file:///tmp/the%20lake.mov', fileName: '湖.mov', ...asset }];
  launchImageLibrary.mockResolvedValue({ assets });
  return pickers.fromLibrary({ limit: 10 });
}

function pickFromFiles(document: object, copy = '/tmp/copy') {
  sizes.set(copy, 1000);
  pick.mockResolvedValue([document]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: `file://${copy}` }]);
  return pickers.fromFiles();
}

describe('from the library', () => {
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

  it('describes a file by its name, its size and a relative path', async () => {
    const [file] = (await pickFromLibrary()).filter(isKept);

    expect(file).toMatchObject({
      fileName: '湖.mov',
      path: `outgoing/${file!.id}.mov`,
      bytes: 1000,
    });
  });

  it('moves a file into the app’s own folder', async () => {
    const [file] = (await pickFromLibrary()).filter(isKept);

    expect([...sizes.keys()]).toEqual([`/documents/${file!.path}`]);
  });

  it.each([
    ['IMG.png', { fileName: 'CAFE1234-42AB-4C1D-9E2F-0123456789AB.png' }],
    [
      'VID.mp4',
      {
        fileName: 'rn_image_picker_lib_temp_cafe1234-42ab-4c1d-9e2f-0123456789ab.mp4',
        duration: 8,
      },
    ],
  ])('says %s in place of a name that the picker made up', async (fileName, asset) => {
    expect(await pickFromLibrary(asset)).toMatchObject([{ fileName }]);
  });

  it('knows a video by its duration, whatever its MIME type', async () => {
    const picked = await pickFromLibrary({ type: 'image/jpeg', duration: 8 });

    expect(picked).toMatchObject([{ type: 'video' }]);
  });

  it('refuses a file over 100 MB by name', async () => {
    const picked = await pickFromLibrary({}, MEDIA_LIMITS.fileBytes + 1);

    expect(picked).toEqual([{ fileName: '湖.mov', refusal: 'tooLarge' }]);
  });

  it('removes the picker’s copy of a file over 100 MB', async () => {
    await pickFromLibrary({}, MEDIA_LIMITS.fileBytes + 1);

    expect(sizes.size).toBe(0);
  });
});

describe('a video’s poster', () => {
  it('gives the video its shape', async () => {
    sizes.set('/tmp/still.jpg', 10);
    createThumbnail.mockResolvedValue({ path: 'file:///tmp/still.jpg', width: 720, height: 1280 });

    const picked = await pickFromLibrary({ duration: 8, width: 1920, height: 1080 });

    expect(picked).toMatchObject([{ width: 720, height: 1280, posterPath: expect.any(String) }]);
  });

  it.each([
    [2160, 3840, { maxWidth: 720, maxHeight: 1280 }],
    [0, 0, { maxWidth: 1280, maxHeight: 1280 }],
  ])('of %d × %d px is asked for within %j', async (width, height, bounds) => {
    await pickFromLibrary({ duration: 8, width, height });

    expect(createThumbnail.mock.lastCall).toMatchObject([bounds]);
  });

  it.each([
    ['ios', 'path', /^\/documents\/outgoing\//],
    ['android', 'URI', /^file:\/\/\/documents\/outgoing\//],
  ] as const)('on %s, is asked for by the video’s %s', async (system, _name, form) => {
    jest.replaceProperty(Platform, 'OS', system);

    await pickFromLibrary({ duration: 8 });

    expect(createThumbnail.mock.lastCall).toMatchObject([{ url: expect.stringMatching(form) }]);
  });

  it('is left out if the phone cannot decode the video', async () => {
    createThumbnail.mockRejectedValue(new Error('No decoder'));

    expect(await pickFromLibrary({ duration: 8 })).toMatchObject([
      { type: 'video', posterPath: null },
    ]);
  });
});

describe('from the camera', () => {
  const tooLarge = MEDIA_LIMITS.fileBytes + 1;

  function film(fileSize: number, { mayAddToPhotos = true } = {}) {
    sizes.set('/tmp/shot.mov', fileSize);
    const assets = [{ uri: 'file:///tmp/shot.mov', duration: 90, fileSize }];
    launchCamera.mockResolvedValue({ assets });
    permissions.request.mockResolvedValue(mayAddToPhotos);
    return pickers.fromCamera('video');
  }

  it('films for as long as the member likes', async () => {
    await film(1000);

    expect(launchCamera.mock.lastCall[0]).not.toHaveProperty('durationLimit');
  });

  it('keeps a video that can be sent out of the photos', async () => {
    await film(MEDIA_LIMITS.fileBytes);

    expect(saveAsset).not.toHaveBeenCalled();
  });

  it('saves a video that is too large to the photos before removing it', async () => {
    saveAsset.mockImplementation((uri: string) => stat(uri.replace('file://', '')));

    expect(await film(tooLarge)).toMatchObject([{ refusal: 'tooLarge', isSavedToPhotos: true }]);
    expect(sizes.size).toBe(0);
  });

  it('does not claim to have saved it without the permission', async () => {
    expect(await film(tooLarge, { mayAddToPhotos: false })).toMatchObject([
      { refusal: 'tooLarge', isSavedToPhotos: false },
    ]);
  });

  it('does not claim to have saved it on a full phone', async () => {
    saveAsset.mockRejectedValue(new Error('No space left'));

    expect(await film(tooLarge)).toMatchObject([{ refusal: 'tooLarge', isSavedToPhotos: false }]);
  });

  it('fails on a phone with no camera', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(pickers.fromCamera('photo')).rejects.toThrow('camera_unavailable');
  });
});

describe('from the files', () => {
  it.each([
    ['ios', 1],
    ['android', 0],
  ] as const)('on %s, asks for %d posters of a video', async (system, count) => {
    jest.replaceProperty(Platform, 'OS', system);

    await pickFromFiles({ name: 'old.avi', type: 'video/avi' });

    expect(createThumbnail).toHaveBeenCalledTimes(count);
  });

  it('keeps a document under its own name', async () => {
    const picked = await pickFromFiles({ name: 'Список.pdf', type: 'application/pdf' });

    expect(picked).toMatchObject([{ type: 'file', fileName: 'Список.pdf', bytes: 1000 }]);
  });

  it.each([
    ['has a slash', 'Rota 1/2.pdf', '2.pdf'],
    ['is over 255 bytes', `${'湖'.repeat(100)}.pdf`, `${'湖'.repeat(56)}.pdf`],
  ])('copies a document whose name %s under one that the disk takes', async (_, name, fileName) => {
    await pickFromFiles({ name });

    expect(keepLocalCopy.mock.lastCall).toMatchObject([{ files: [{ fileName }] }]);
  });

  it('refuses a document that is really a folder', async () => {
    const picked = await pickFromFiles({}, '/tmp/Song.band/');

    expect(picked).toMatchObject([{ refusal: 'unreadable' }]);
  });

  it('refuses a document over 100 MB without copying it', async () => {
    const picked = await pickFromFiles({ name: 'Backup.zip', size: MEDIA_LIMITS.fileBytes + 1 });

    expect(picked).toEqual([{ fileName: 'Backup.zip', refusal: 'tooLarge' }]);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('gives nothing when the member backs out', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickers.fromFiles()).toEqual([]);
  });
});
