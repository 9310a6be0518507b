import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { drawPhoto, share, upload } from '../../../../dev/testing/files';
import { serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();
const digits = { data: Buffer.from('0123456789'), name: 'digits.txt' };
let path: string;

beforeEach(async () => {
  path = `/attachments/${(await upload(server.host, digits)).storageKey}`;
});

test('a file needs a token', async () => {
  await server.stranger.get(path).expect(401);
});

test('an upload that is not yet sent is for its uploader alone', async () => {
  const maya = await server.join('maya');

  await server.host.get(path).expect(200);
  await maya.get(path).expect(404);
});

test('a file in a room is for every member, newcomers too', async () => {
  const { attachments } = await share(server.host, server.general.id, [digits]);
  const maya = await server.join('maya');

  await maya.get(`/attachments/${attachments[0]!.storageKey}`).expect(200);
});

test.each(['storageKey', 'thumbnailKey'] as const)(
  "a DM's %s is hidden even from a host",
  async (key) => {
    const [maya, theo] = [await server.join('maya'), await server.join('theo')];
    const { attachments } = await share(maya, (await maya.openDm(theo)).id, [await drawPhoto()]);

    await theo.get(`/attachments/${attachments[0]![key]}`).expect(200);
    await server.host.get(`/attachments/${attachments[0]![key]}`).expect(404);
  },
);

test.each([randomUUID(), '..%2Fincoming', '%00'])(
  'an unknown key finds nothing (%#)',
  async (key) => {
    await server.host.get(`/attachments/${key}`).expect(404);
  },
);

test('a file that has gone from the disk is not found', async () => {
  await rm(join(server.config.dataDirectory, 'files'), { recursive: true });

  await server.host.get(path).expect(404).expect('Cache-Control', 'no-store');
});

test.each([
  ['2-4', '234', '2-4/10'],
  ['7-', '789', '7-9/10'],
  ['-2', '89', '8-9/10'],
])('the range %s gives that part', async (range, part, answered) => {
  const response = await server.host.get(path).set('Range', `bytes=${range}`).expect(206);

  expect(String(response.body)).toBe(part);
  expect(response.headers['content-range']).toBe(`bytes ${answered}`);
});

test('a range past the end is refused with the real length', async () => {
  const response = await server.host.get(path).set('Range', 'bytes=10-').expect(416);

  expect(response.body.error.code).toBe('bad_range');
  expect(response.headers).toMatchObject({
    'content-range': 'bytes */10',
    'cache-control': 'no-store',
  });
});

test('a phone may cache a file, and a proxy may not', async () => {
  await server.host.get(path).expect('Cache-Control', 'private, max-age=31536000, immutable');
});

test('a phone that has the file is not sent it again', async () => {
  const { headers } = await server.host.get(path);

  await server.host.get(path).set('If-None-Match', headers.etag!).expect(304);
});
