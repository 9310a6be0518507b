import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '@porchlight/contract';
import { drawPhoto, filesOnDisk, share, upload } from '../../../../dev/testing/files';
import { serverForEachTest } from '../../../../dev/testing/server';
import { Events } from '../../events';

const server = serverForEachTest();
const note = { data: Buffer.from('Bring towels'), name: 'note.txt' };

function requestSend(attachmentIds: string[], id = randomUUID()) {
  return server.host.post(`/conversations/${server.general.id}/messages`, { id, attachmentIds });
}

/** Stopping waits for the sweep that the hours have started. */
async function stopAfter(hours: number) {
  server.clock.advance(hours * HOUR);
  await server.halt();
}

afterEach(() => jest.restoreAllMocks());

test('a message claims its uploads in the order given', async () => {
  const [first, second] = [await upload(server.host, note), await upload(server.host, note)];

  const { body: message } = await requestSend([second.id, first.id]).expect(201);

  expect(message.kind).toBe('attachment');
  expect(message.attachments).toEqual(
    [second, first].map((file) => ({ ...file, messageId: message.id })),
  );
});

test('a repeated send answers with the same attachments', async () => {
  const { id } = await upload(server.host, note);
  const { body: message } = await requestSend([id]);

  await requestSend([id], message.id).expect(200, message);
});

test('an upload goes in one message only', async () => {
  const { id } = await upload(server.host, note);
  await requestSend([id]);

  expect((await requestSend([id]).expect(422)).body.error.code).toBe('attachment_missing');
});

test("a member cannot send another's upload", async () => {
  const { id } = await upload(await server.join('maya'), note);

  await requestSend([id]).expect(422);
});

test('a refused send leaves its other uploads free', async () => {
  const { id } = await upload(server.host, note);
  await requestSend([id, randomUUID()]).expect(422);

  await requestSend([id]).expect(201);
});

test('deleting a message removes its files and thumbnails, and no others', async () => {
  const other = await upload(server.host, note);
  const message = await share(server.host, server.general.id, [await drawPhoto(), note]);

  await server.host.delete(`/messages/${message.id}`).expect(200);

  expect(filesOnDisk(server)).toEqual([other.storageKey]);
  await server.host.get(`/attachments/${message.attachments[0]!.storageKey}`).expect(404);
});

test('an unclaimed upload is still there after 47 hours', async () => {
  const { storageKey } = await upload(server.host, note);

  await stopAfter(47);

  expect(filesOnDisk(server)).toEqual([storageKey]);
});

test('after 48 hours an unclaimed upload goes, and a sent one stays', async () => {
  await upload(server.host, await drawPhoto());
  const { attachments } = await share(server.host, server.general.id, [note]);

  await stopAfter(48);

  expect(filesOnDisk(server)).toEqual([attachments[0]!.storageKey]);
});

test('an upload that expired while the server was down goes when it starts', async () => {
  await upload(server.host, note);
  await server.halt();
  server.clock.advance(48 * HOUR);

  await server.resume();

  expect(filesOnDisk(server)).toEqual([]);
});

test('a start clears away a half-received upload, and keeps whole ones', async () => {
  const { storageKey } = await upload(server.host, note);
  await writeFile(join(server.config.dataDirectory, 'incoming', 'half'), 'Bring tow');

  await server.restart();

  expect(filesOnDisk(server)).toEqual([storageKey]);
});

test('a start removes the files of a message that was deleted just before a crash', async () => {
  const message = await share(server.host, server.general.id, [note]);
  const crashAfterCommit = jest.spyOn(Events.prototype, 'emit').mockResolvedValue();
  await server.host.delete(`/messages/${message.id}`);
  crashAfterCommit.mockRestore();
  expect(filesOnDisk(server)).toHaveLength(1);

  await server.restart();

  expect(filesOnDisk(server)).toEqual([]);
});

test('a start on a database that lacks the files destroys none', async () => {
  const { storageKey } = await upload(server.host, note);
  await server.query('delete from attachments');

  await server.restart();

  expect(filesOnDisk(server)).toEqual([storageKey]);
});
