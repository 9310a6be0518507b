import { waitFor } from '@testing-library/react-native';
import { refuse } from '../../../../dev/standIns/server/refuse';
import { serveMedia } from '../../../../dev/testing/app/media';
import { startPhone } from '../../../../dev/testing/app/TestPhone';
import { aMessageWith, aPhoto, deletedWithFiles } from '../../../../dev/testing/mediaFixtures';

const message = aMessageWith([aPhoto('lake.jpg')]);
const photo = message.attachments[0]!;

async function startWithDownload() {
  const phone = await startPhone({ prepare: (server) => serveMedia(server) });
  const { files } = phone.services.media;
  await Promise.all([files.fetch(photo), files.fetch(photo)]);
  return phone;
}

test('a file is downloaded once, however often it is wanted', async () => {
  const phone = await startWithDownload();

  await phone.services.media.files.fetch(photo);

  expect(phone.server.bodiesSent('get', photo.storageKey)).toHaveLength(1);
});

test('a download renews an expired token', async () => {
  const phone = await startPhone();
  const expired = `Bearer ${phone.services.client.tokens.accessToken}`;
  phone.server.answer('get', '/attachments/:key', ({ headers }) =>
    headers.authorization === expired ? refuse('unauthorized') : 'bytes',
  );

  const path = await phone.services.media.files.fetch(photo);

  expect(phone.device.files.paths).toEqual([path]);
});

test('a deleted message takes its download and its thumbnail along, also after a restart', async () => {
  const phone = await startWithDownload();
  phone.services.media.files.note(message.id, photo.thumbnailKey!);
  await phone.services.client.cache.save();
  await phone.restart();
  await phone.untilCaughtUp();
  expect(phone.device.files.paths).toHaveLength(1);

  phone.server.announce(deletedWithFiles(message), 'message.deleted');

  const thumbnail = `${phone.server.info.baseUrl}/attachments/${photo.thumbnailKey}`;
  await waitFor(() => expect(phone.device.droppedImages).toContain(thumbnail));
  expect(phone.device.files.paths).toEqual([]);
});

test('a phone that starts afresh drops its copies, as it may have missed a delete', async () => {
  const phone = await startWithDownload();

  phone.services.history.reset();

  await waitFor(() => expect(phone.device.files.paths).toEqual([]));
});

test('signing out erases every file and picture', async () => {
  const { device, runtime } = await startWithDownload();
  device.files.add('unsent.jpg');
  device.droppedImages.length = 0;

  await runtime.auth.signOut();

  expect([device.files.paths, device.droppedImages]).toEqual([[], ['all']]);
});
