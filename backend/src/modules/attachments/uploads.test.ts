import { randomUUID } from 'node:crypto';
import fileSystem from 'node:fs/promises';
import { MEGABYTE } from '@porchlight/contract';
import {
  drawPhoto,
  filesOnDisk,
  requestUpload,
  UnfinishedUpload,
  upload,
} from '../../../../dev/testing/files';
import { serverForEachTest } from '../../../../dev/testing/server';
import { SPARE_BYTES } from './store/UploadArea';

const server = serverForEachTest();

const fileOf = (bytes: number) => ({ data: Buffer.alloc(bytes), name: 'zeros.bin' });

async function leaveRoomFor(bytes: number) {
  const disk = await fileSystem.statfs(server.config.dataDirectory);
  jest
    .spyOn(fileSystem, 'statfs')
    .mockResolvedValue({ ...disk, bsize: 1, bavail: SPARE_BYTES + bytes });
}

afterEach(() => jest.restoreAllMocks());

test('an upload needs a token', async () => {
  await requestUpload(server.stranger, fileOf(1)).expect(401);
});

test('a file of exactly 100 MB is accepted', async () => {
  expect((await upload(server.host, fileOf(100 * MEGABYTE))).bytes).toBe(104_857_600);
});

test('one byte more is refused, and leaves nothing', async () => {
  const response = await requestUpload(server.host, fileOf(100 * MEGABYTE + 1)).expect(413);

  expect(response.body.error.message).toBe('A file can be at most 100 MB.');
  expect(filesOnDisk(server)).toEqual([]);
});

test('an upload that says it is too large is refused before it is sent', async () => {
  expect(await new UnfinishedUpload(server, 150 * MEGABYTE).status).toBe(413);
});

test('an upload of no stated length is refused without waiting for its end', async () => {
  const endless = new UnfinishedUpload(server);

  endless.send(117 * MEGABYTE);

  expect(await endless.status).toBe(413);
  expect(filesOnDisk(server)).toEqual([]);
});

test('an upload with a bad field leaves nothing', async () => {
  await requestUpload(server.host, { ...fileOf(10), id: 'seven' }).expect(422);

  expect(filesOnDisk(server)).toEqual([]);
});

test.each([[[]], [['photo']], [['file', 'file']]])(
  'a form with the files %j is refused',
  async (fields) => {
    const request = server.host.post('/attachments').field('type', 'file');
    for (const field of fields) void request.attach(field, Buffer.from('x'), 'x.txt');

    expect((await request.expect(422)).body.error.field).toBe('file');
    expect(filesOnDisk(server)).toEqual([]);
  },
);

test.each(['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x'])(
  'a body that is no form is unreadable as %s',
  async (type) => {
    await server.host.post('/attachments').type(type).send('{}').expect(400);
  },
);

test('an upload repeated under its id is stored once', async () => {
  const photo = { ...(await drawPhoto()), id: randomUUID() };

  const answers = await Promise.all([1, 2, 3].map(() => requestUpload(server.host, photo)));

  const { storageKey, thumbnailKey } = answers[0]!.body;
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(answers.map(({ body }) => body.storageKey)).toEqual(Array(3).fill(storageKey));
  expect(filesOnDisk(server).sort()).toEqual([storageKey, thumbnailKey].sort());
});

test("another member's upload id is refused, and leaves nothing", async () => {
  const { id, storageKey } = await upload(server.host, fileOf(1));

  await requestUpload(await server.join('maya'), { ...fileOf(2), id }).expect(409);

  expect(filesOnDisk(server)).toEqual([storageKey]);
});

test('uploads stop before the disk is full, and text goes on', async () => {
  await leaveRoomFor(100);

  const response = await requestUpload(server.host, fileOf(1000)).expect(507);

  expect(response.body.error.code).toBe('disk_full');
  expect((await server.host.send(server.general.id, 'Still here')).body).toBe('Still here');
});

test('an upload holds its room on the disk only while it is under way', async () => {
  await leaveRoomFor(2 * MEGABYTE + 1000);
  const unfinished = new UnfinishedUpload(server, MEGABYTE);
  await unfinished.accepted();
  await requestUpload(server.host, fileOf(1000)).expect(507);

  await unfinished.cutOff();

  await requestUpload(server.host, fileOf(1000)).expect(201);
});

test('a disk that fills in the middle of an upload gives the same refusal', async () => {
  const handle = await fileSystem.open(__filename);
  await handle.close();
  const noSpace = Object.assign(new Error('No space left'), { code: 'ENOSPC', syscall: 'write' });
  jest.spyOn(Object.getPrototypeOf(handle), 'write').mockRejectedValue(noSpace);

  await requestUpload(server.host, fileOf(MEGABYTE)).expect(507);

  expect(filesOnDisk(server)).toEqual([]);
});
