import sharp from 'sharp';
import { download, drawAnimation, drawPhoto, upload } from '../../../../dev/testing/files';
import { serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();

const headerOf = async (key: string | null) => sharp(await download(server.host, key)).metadata();

test('a photo is described by what is stored', async () => {
  const photo = await upload(server.host, await drawPhoto());

  expect(photo).toEqual({
    id: expect.any(String),
    messageId: null,
    type: 'photo',
    storageKey: expect.any(String),
    thumbnailKey: expect.any(String),
    fileName: 'lake.jpeg',
    mime: 'image/jpeg',
    bytes: (await download(server.host, photo.storageKey)).length,
    durationSec: null,
    width: 80,
    height: 60,
    waveform: null,
  });
});

test('the bytes decide the type, whatever the name says', async () => {
  const misnamed = { ...(await drawPhoto({ format: 'png' })), name: 'notes.txt' };

  expect(await upload(server.host, misnamed)).toMatchObject({ type: 'photo', mime: 'image/png' });
});

test.each(['jpeg', 'png', 'webp'] as const)('a %s photo loses its location', async (format) => {
  const located = await drawPhoto({ format });
  expect(await sharp(located.data).metadata()).toHaveProperty('exif');

  const { storageKey, thumbnailKey } = await upload(server.host, located);

  expect(await headerOf(storageKey)).not.toHaveProperty('exif');
  expect(await headerOf(thumbnailKey)).not.toHaveProperty('exif');
});

test("what follows the picture, such as a motion photo's located video, is dropped", async () => {
  const data = Buffer.concat([(await drawPhoto()).data, Buffer.from('+48.8577+002.2950/')]);

  const { storageKey } = await upload(server.host, { data, name: 'motion.jpg' });

  expect((await download(server.host, storageKey)).includes('+48.8577')).toBe(false);
});

test('a photo that was stored on its side is turned upright', async () => {
  const photo = await upload(server.host, await drawPhoto({ orientation: 6 }));

  const shades = await sharp(await download(server.host, photo.storageKey))
    .greyscale()
    .raw()
    .toBuffer();
  const topRightCorner = shades[59];
  expect(photo).toMatchObject({ width: 60, height: 80 });
  expect(topRightCorner).toBeGreaterThan(240);
});

test('a large photo shrinks to 2,048 px', async () => {
  const photo = await upload(server.host, await drawPhoto({ width: 3000, height: 4000 }));

  expect(await headerOf(photo.storageKey)).toMatchObject({ width: 1536, height: 2048 });
});

test.each([
  ['a photo', { width: 1600, height: 1200 }, { width: 640, height: 480 }],
  ['a screenshot', { width: 800, height: 2000 }, { width: 480, height: 1200 }],
  ['a panorama', { width: 2000, height: 300 }, { width: 2000, height: 300 }],
])('the thumbnail of %s is sized by its shorter edge', async (_what, size, thumbnailSize) => {
  const { thumbnailKey } = await upload(server.host, await drawPhoto(size));

  expect(await headerOf(thumbnailKey)).toMatchObject(thumbnailSize);
});

test.each(['gif', 'webp'] as const)('an animated %s keeps its frames and pace', async (format) => {
  const photo = await upload(server.host, await drawAnimation(format));

  expect(photo).toMatchObject({ type: 'photo', mime: `image/${format}`, width: 40, height: 20 });
  expect(await headerOf(photo.storageKey)).toMatchObject({ pages: 3, delay: [100, 200, 300] });
});

test('a GIF that has to shrink still moves', async () => {
  const photo = await upload(server.host, await drawAnimation('gif', 4096, 20));

  expect(await headerOf(photo.storageKey)).toMatchObject({ width: 2048, height: 10, pages: 3 });
});
