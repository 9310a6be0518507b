import { startPhone } from '../../../../dev/testing/app/TestPhone';
import { aMessage, general } from '../../../../dev/testing/fixtures';
import { sendOf } from '../../../../dev/testing/writes';
import { EMPTY_DRAFT } from './draft';

test('a restart keeps the files of drafts and sends, and sweeps up any other', async () => {
  const phone = await startPhone();
  const drafted = phone.device.files.add('drafted.jpg');
  const queued = phone.device.files.add('queued.jpg');
  phone.device.files.add('stray.jpg');
  phone.services.drafts.addFiles(general.id, [drafted]);
  await phone.services.outbox.add(sendOf(aMessage(''), [queued]));

  await phone.restart();

  expect(phone.device.files.paths).toEqual([drafted.path, queued.path]);
  expect(phone.services.drafts.of(general.id).files).toEqual([drafted]);
});

test('a draft that had reached the outbox when the app was killed is not offered again', async () => {
  const phone = await startPhone();
  const files = [phone.device.files.add('lake.jpg')];
  phone.services.drafts.update(general.id, { text: 'The lake', files });
  await phone.services.outbox.add(sendOf(aMessage('The lake'), files));

  await phone.restart();

  expect(phone.services.drafts.of(general.id)).toEqual(EMPTY_DRAFT);
});
