import type { MediaPage } from '@porchlight/contract';
import { clip, drawPhoto, share, upload } from '../../../../dev/testing/files';
import { bodyOf, serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();

const named = (name: string) => ({ data: Buffer.from(name), name });
const shareInGeneral = (...names: string[]) =>
  share(server.host, server.general.id, names.map(named));
const pageOf = (query = {}, member = server.host) =>
  bodyOf<MediaPage>(member.get('/media').query(query));
const namesIn = ({ items }: MediaPage) => items.map((item) => item.fileName);

test('an item is an attachment with its message, conversation, sender and time', async () => {
  const maya = await server.join('maya');
  const { attachments, conversationId, createdAt } = await share(maya, server.general.id, [
    named('a'),
  ]);

  expect(await pageOf()).toEqual({
    items: [{ ...attachments[0], conversationId, senderId: maya.id, createdAt }],
    nextCursor: null,
  });
});

test("the newest message comes first, across rooms, with each message's files in order", async () => {
  const trips = await server.host.createRoom('Trips');
  await shareInGeneral('a1', 'a2');
  await share(server.host, trips.id, [named('b')]);
  await shareInGeneral('c1', 'c2');

  expect(namesIn(await pageOf())).toEqual(['c1', 'c2', 'b', 'a1', 'a2']);
});

test.each([
  ['photo', 'lake.jpeg'],
  ['video', 'android.mp4'],
  ['voice', 'voice.m4a'],
  ['file', 'note'],
])('the filter %s shows only its own', async (type, name) => {
  const voice = { ...clip('voice.m4a'), type: 'voice' } as const;
  await share(server.host, server.general.id, [
    await drawPhoto(),
    clip('android.mp4'),
    voice,
    named('note'),
  ]);

  expect(namesIn(await pageOf({ type }))).toEqual([name]);
});

test('one conversation can be picked, an archived one too', async () => {
  const trips = await server.host.createRoom('Trips');
  await share(server.host, trips.id, [named('map')]);
  await shareInGeneral('note');
  await server.host.patch(`/conversations/${trips.id}`, { archived: true }).expect(200);

  expect(namesIn(await pageOf({ conversationId: trips.id }))).toEqual(['map']);
});

test('a page can end in the middle of a message', async () => {
  await shareInGeneral('a');
  await shareInGeneral('b1', 'b2', 'b3');

  const first = await pageOf({ limit: 2 });
  const second = await pageOf({ limit: 2, cursor: first.nextCursor });

  expect([first, second].map(namesIn)).toEqual([
    ['b1', 'b2'],
    ['b3', 'a'],
  ]);
  expect(second.nextCursor).toBeNull();
});

test('paging keeps its place while messages come and go', async () => {
  await shareInGeneral('a');
  const lastSeen = await shareInGeneral('b');
  const { nextCursor } = await pageOf({ limit: 1 });
  await server.host.delete(`/messages/${lastSeen.id}`);
  await shareInGeneral('c');

  expect(namesIn(await pageOf({ cursor: nextCursor }))).toEqual(['a']);
});

test('unsent and deleted files are left out', async () => {
  await upload(server.host, named('unsent'));
  await server.host.delete(`/messages/${(await shareInGeneral('deleted')).id}`);

  expect(await pageOf()).toEqual({ items: [], nextCursor: null });
});

test("a DM's files are listed for its members alone", async () => {
  const [maya, theo] = [await server.join('maya'), await server.join('theo')];
  const dm = await maya.openDm(theo);
  await share(maya, dm.id, [named('surprise')]);

  expect(namesIn(await pageOf({}, theo))).toEqual(['surprise']);
  expect(namesIn(await pageOf())).toEqual([]);
  await server.host.get('/media').query({ conversationId: dm.id }).expect(404);
});

test.each([
  ['type', 'gif'],
  ['cursor', '9'.repeat(30)],
  ['limit', '101'],
  ['conversationId', 'general'],
])('a bad %s is refused by name', async (field, value) => {
  const response = await server.host
    .get('/media')
    .query({ [field]: value })
    .expect(422);

  expect(response.body.error.field).toBe(field);
});
