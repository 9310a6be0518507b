import { randomUUID } from 'node:crypto';
import { MEGABYTE } from '@porchlight/contract';
import { databaseUrl } from '../../../../dev/database';
import {
  clip,
  download,
  filesOnDisk,
  requestUpload,
  UnfinishedUpload,
  upload,
} from '../../../../dev/testing/files';
import { DatabaseProxy, serverForEachTest, until } from '../../../../dev/testing/server';
import { VideoThread } from './cleaning/VideoThread';

const variables: Record<string, string> = {};
const server = serverForEachTest({ variables });
const proxy = new DatabaseProxy(databaseUrl(server.databaseName));

beforeAll(async () => {
  variables.DATABASE_URL = await proxy.listen();
});
afterAll(() => proxy.close());

test('a cut-off upload leaves no file and logs no failure', async () => {
  const unfinished = new UnfinishedUpload(server, 2 * MEGABYTE);
  unfinished.send(MEGABYTE);
  await unfinished.accepted();

  await unfinished.cutOff();

  expect(filesOnDisk(server)).toEqual([]);
  expect(server.logLines).toEqual([]);
});

test('an upload that was stored just as the link to PostgreSQL broke keeps its file', async () => {
  const note = { id: randomUUID(), data: Buffer.from('Bring towels'), name: 'note.txt' };
  proxy.loseAnswerTo('commit\0');
  await requestUpload(server.host, note).expect(503);

  const { storageKey } = await upload(server.host, note);

  expect(await download(server.host, storageKey)).toEqual(note.data);
});

test('a server that stops first finishes a video whose sender has hung up', async () => {
  const clean = jest.spyOn(VideoThread.prototype, 'clean');
  const request = requestUpload(server.host, clip('android.mp4'));
  const hungUp = expect(request).rejects.toThrow('Aborted');
  await until(() => clean.mock.calls.length > 0);
  void request.abort();
  await hungUp;

  await server.halt();

  expect(await server.query('select type from attachments')).toEqual([{ type: 'video' }]);
});
