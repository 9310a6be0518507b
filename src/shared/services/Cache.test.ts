import { setImmediate } from 'node:timers/promises';
import { HOUR, SECOND } from '@porchlight/contract';
import { FaultyDisk } from '../../../dev/standIns/FaultyDisk';
import { createMemoryDevice } from '../../../dev/standIns/memoryDevice';
import { Cache, savedKey } from './Cache';

const ROOM = savedKey('messages', 'room');

async function startCache(device = createMemoryDevice()) {
  const cache = new Cache(device);
  await cache.start();
  return { cache, device, disk: new FaultyDisk(device) };
}

function change(cache: Cache, version: string) {
  cache.advanceTo(version);
  cache.queries.setQueryData(ROOM, version);
}

function contentsOf({ cache }: { cache: Cache }) {
  return { room: cache.queries.getQueryData(ROOM), cursor: cache.cursor };
}

test('a second after a change, each saved query has a key of its own and no other has', async () => {
  const { cache, device } = await startCache();
  change(cache, 'one');
  cache.queries.setQueryData(savedKey('members'), []);
  cache.queries.setQueryData(['search'], []);

  device.clock.advance(SECOND);
  await setImmediate();

  expect(await device.storage.keys()).toEqual(['cache/messages/room', 'cache/members', 'cursor']);
});

test('leaving the app saves it with no timer', async () => {
  const { cache, device } = await startCache();
  change(cache, 'one');

  device.goToBackground();
  await setImmediate();

  expect(contentsOf(await startCache(device.restart()))).toEqual({ room: 'one', cursor: 'one' });
});

test('a change in the background is saved with no timer', async () => {
  const { cache, device } = await startCache();
  device.goToBackground();
  await setImmediate();

  change(cache, 'one');
  await setImmediate();

  expect(contentsOf(await startCache(device.restart()))).toEqual({ room: 'one', cursor: 'one' });
});

test('an app killed halfway through a save keeps the earlier cursor', async () => {
  const { cache, device, disk } = await startCache();
  change(cache, 'one');
  await cache.save();

  change(cache, 'two');
  disk.stopAfter(1);
  void cache.save();
  await setImmediate();

  expect(contentsOf(await startCache(device.restart()))).toEqual({ room: 'two', cursor: 'one' });
});

test('what a full phone could not save holds back the cursor, and goes with the next save', async () => {
  const { cache, device } = await startCache();
  jest.spyOn(device.storage, 'write').mockRejectedValueOnce(new Error('The disk is full.'));
  change(cache, 'one');

  await cache.save();
  expect(await device.storage.keys()).toEqual([]);

  await cache.save();
  expect(contentsOf(await startCache(device.restart()))).toEqual({ room: 'one', cursor: 'one' });
});

test('a value that cannot be read is removed, and the rest are loaded', async () => {
  const device = createMemoryDevice();
  await device.storage.write('cache/members', '[{"id');
  await device.storage.write('cache/messages/room', '"one"');

  expect(contentsOf(await startCache(device)).room).toBe('one');
  expect(await device.storage.read('cache/members')).toBeNull();
});

test("a refetch asks the server though the phone's clock was set back", async () => {
  const { cache } = await startCache();
  cache.queries.setQueryData(ROOM, 'old', { updatedAt: Date.now() + HOUR });

  expect(await cache.refetch({ queryKey: ROOM, queryFn: async () => 'new' })).toBe('new');
});

test('a refetch does not settle for a fetch that began before it', async () => {
  const { cache } = await startCache();
  change(cache, 'old');
  const early = cache.refetch({ queryKey: ROOM, queryFn: () => new Promise(() => undefined) });
  await setImmediate();

  await Promise.all([early, cache.refetch({ queryKey: ROOM, queryFn: async () => 'new' })]);

  expect(cache.queries.getQueryData(ROOM)).toBe('new');
});
