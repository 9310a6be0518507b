import { basename } from 'node:path';
import type { User } from '@porchlight/contract';
import sharp from 'sharp';
import { drawPhoto, filesOnDisk, requestUpload, upload } from '../../../../dev/testing/files';
import { bodyOf, serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();

const setAvatar = async () =>
  bodyOf<User>(requestUpload(server.host, await drawPhoto(), '/account/avatar'));
const pathOf = ({ avatarUrl }: User) => new URL(avatarUrl!).pathname;

test('another member gets the avatar as a square with no location', async () => {
  const maya = await server.join('maya');

  const { body } = await maya.get(pathOf(await setAvatar())).expect('Content-Type', 'image/webp');

  const header = await sharp(body).metadata();
  expect(header).toMatchObject({ width: 512, height: 512 });
  expect(header).not.toHaveProperty('exif');
});

test('an avatar needs a token', async () => {
  await server.stranger.get(pathOf(await setAvatar())).expect(401);
});

test('a new avatar reaches everyone', async () => {
  const socket = await (await server.join('maya')).connect();

  const member = await setAvatar();

  expect((await socket.next('member')).member).toEqual(member);
});

test('an avatar outlasts a restart', async () => {
  const member = await setAvatar();

  await server.restart();

  await server.host.get(pathOf(member)).expect(200);
});

test('a new avatar has a new address, and the old one goes', async () => {
  const [before, after] = [await setAvatar(), await setAvatar()];

  await server.host.get(pathOf(before)).expect(404);
  expect(filesOnDisk(server)).toEqual([basename(pathOf(after))]);
});

test('removing an avatar tells everyone', async () => {
  await setAvatar();
  const socket = await server.host.connect();

  await server.host.delete('/account/avatar').expect(200, server.host.user);

  expect((await socket.next('member')).member.avatarUrl).toBeNull();
});

test('removing an avatar leaves no file', async () => {
  await setAvatar();

  await server.host.delete('/account/avatar').expect(200);

  expect(filesOnDisk(server)).toEqual([]);
});

test('what is no picture is refused, and the old avatar stays', async () => {
  const member = await setAvatar();
  const page = { data: Buffer.from('<html>'), name: 'me.jpg' };

  await requestUpload(server.host, page, '/account/avatar').expect(422);

  expect(filesOnDisk(server)).toEqual([basename(pathOf(member))]);
});

test('an attachment cannot be fetched as an avatar', async () => {
  const { storageKey } = await upload(await server.join('maya'), await drawPhoto());

  await server.host.get(`/avatars/${storageKey}`).expect(404);
});
