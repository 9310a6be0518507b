import { MINUTE } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import { refuse } from '../../../../dev/standIns/server/refuse';
import { heldAnswer } from '../../../../dev/testing/app/heldAnswer';
import { startPhone } from '../../../../dev/testing/app/TestPhone';
import { watchWaits } from '../../../../dev/testing/app/waits';
import { aMessage, aReplyTo, sam } from '../../../../dev/testing/fixtures';
import { deleteOf, editOf, sendOf } from '../../../../dev/testing/writes';

const SEND = '/conversations/:id/messages';
const lake = aMessage('The lake', { senderId: sam.id });

async function startWithFiles() {
  const phone = await startPhone();
  const { server, device } = phone;
  const upload = heldAnswer();
  server.answer('post', '/attachments', upload.respond);
  server.answer('post', SEND, ({ body }) => aMessage(body.body, { id: body.id }));
  const files = [
    device.files.add('a.jpg', { bytes: 300 }),
    device.files.add('湖.jpg', { bytes: 100 }),
  ];
  const sends = () => server.bodiesSent('post', '/messages');
  const untilUploads = (count: number) =>
    waitFor(() => expect(server.bodiesSent('post', '/attachments')).toHaveLength(count));
  return { phone, outbox: phone.services.outbox, upload, files, sends, untilUploads };
}

async function sendWithFiles() {
  const started = await startWithFiles();
  started.upload.release({});
  await started.outbox.add(sendOf(lake, started.files));
  await started.phone.untilSent();
  return started;
}

test('files go up under their own names', async () => {
  const { phone } = await sendWithFiles();

  const names = phone.device.files.uploads.map(({ fields }) => fields.fileName);
  expect(names).toEqual(['a.jpg', '湖.jpg']);
});

test('a message claims its files in their order', async () => {
  const { files, sends } = await sendWithFiles();

  expect(sends()).toMatchObject([{ attachmentIds: files.map(({ id }) => id) }]);
});

test('the phone’s copies go once their message is sent', async () => {
  const { phone } = await sendWithFiles();

  expect(phone.device.files.paths).toEqual([]);
});

test('progress counts all of a message’s files by their size', async () => {
  const { phone, outbox, files, untilUploads } = await startWithFiles();
  await outbox.add(sendOf(lake, files));
  await untilUploads(1);

  phone.device.files.uploads[0]!.onProgress(0.5);

  expect(outbox.uploads.percents.getState()[lake.id]).toBe(37);
});

test('text passes an upload', async () => {
  const { outbox, files, sends } = await startWithFiles();
  await outbox.add(sendOf(lake, files));

  await outbox.add(sendOf(aMessage('Coming')));

  await waitFor(() => expect(sends()).toMatchObject([{ body: 'Coming' }]));
});

test('a caption that is edited during its upload goes out as edited', async () => {
  const { phone, outbox, upload, files, sends, untilUploads } = await startWithFiles();
  await outbox.add(sendOf(lake, files));
  await untilUploads(1);

  await outbox.add(editOf(lake, 'The pond'));
  upload.release({});
  await phone.untilSent();

  expect(sends()).toMatchObject([{ body: 'The pond' }]);
});

test('a reply waits for the upload that it quotes', async () => {
  const { phone, outbox, upload, files, sends, untilUploads } = await startWithFiles();
  await outbox.add(sendOf(lake, files));
  await outbox.add(sendOf(aReplyTo(lake, 'This one')));
  await untilUploads(1);

  upload.release({});
  await phone.untilSent();

  expect(sends()).toMatchObject([{ body: 'The lake' }, { body: 'This one' }]);
});

test('deleting a message stops its upload, and the next one starts at once', async () => {
  const { phone, outbox, files, sends, untilUploads } = await startWithFiles();
  const next = phone.device.files.add('next.jpg');
  await outbox.add(sendOf(lake, files));
  await outbox.add(sendOf(aMessage('Next'), [next]));
  await untilUploads(1);

  await outbox.add(deleteOf(lake));

  await untilUploads(2);
  expect(phone.device.files.uploads[0]!.signal.aborted).toBe(true);
  expect(phone.device.files.paths).toEqual([next.path]);
  expect(sends()).toEqual([]);
});

test('a new upload does not sit out the wait of one that was cancelled', async () => {
  const { phone, outbox, files, untilUploads } = await startWithFiles();
  const waits = watchWaits(phone);
  phone.server.answerWithPage('post', '/attachments', 502);
  await outbox.add(sendOf(lake, files));
  await waits.expectBegun(2);
  await outbox.add(deleteOf(lake));

  await outbox.add(sendOf(aMessage('Next'), [phone.device.files.add('next.jpg')]));

  await untilUploads(2);
  expect(phone.device.files.uploads[1]!.file.fileName).toBe('next.jpg');
});

test('a killed app goes on without repeating the files that had gone up', async () => {
  const { phone, outbox, files, untilUploads } = await startWithFiles();
  const answers = [{}, heldAnswer().respond(), {}];
  phone.server.answer('post', '/attachments', () => answers.shift());
  await outbox.add(sendOf(lake, files));
  await untilUploads(2);

  await phone.restart();
  await phone.untilSent();

  expect(phone.device.files.uploads.map(({ file }) => file.fileName)).toEqual(['湖.jpg']);
});

test('files that the server no longer has are uploaded again', async () => {
  const { phone, outbox, upload, files, sends } = await startWithFiles();
  const waits = watchWaits(phone);
  upload.release({});
  phone.server.answer('post', SEND, () =>
    sends().length === 1 ? refuse('attachment_missing') : lake,
  );

  await outbox.add(sendOf(lake, files));
  await waits.expectAndPass(2);
  await phone.untilSent();

  expect(phone.device.files.uploads).toHaveLength(4);
});

test('an upload that stands still for two minutes is tried again', async () => {
  const { phone, outbox, files, untilUploads } = await startWithFiles();
  phone.services.client.socket.stop();
  const waits = watchWaits(phone);
  await outbox.add(sendOf(lake, files));
  await untilUploads(1);

  await phone.advance(2 * MINUTE);

  await waits.expectAndPass(2);
  await untilUploads(2);
});

test('a proxy’s 413 fails the send at once, and keeps its files for Retry', async () => {
  const { phone, outbox, files } = await startWithFiles();
  phone.server.answerWithPage('post', '/attachments', 413);

  await outbox.add(sendOf(lake, files));

  await waitFor(() => expect(phone.entries).toMatchObject([{ failure: { cause: 'tooLarge' } }]));
  expect(phone.device.files.paths).toHaveLength(2);
});

test('a send whose file has gone from the phone fails at once', async () => {
  const { phone, outbox, files } = await startWithFiles();
  await phone.device.files.remove('outgoing');

  await outbox.add(sendOf(lake, files));

  await waitFor(() => expect(phone.entries).toMatchObject([{ failure: { cause: 'fileGone' } }]));
});
