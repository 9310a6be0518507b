import { picturePacket } from '../../../../dev/testing/calls/packets';
import { CACHED_PACKETS, PacketCache } from './PacketCache';

function cacheOf(...sequences: number[]) {
  const cache = new PacketCache();
  for (const sequence of sequences) cache.add(picturePacket(sequence), 1000);
  return cache;
}

test('packets are found on both sides of the wrap', () => {
  const cache = cacheOf(65_535, 0);

  expect(cache.get(65_535)?.packet).toEqual(picturePacket(65_535));
  expect(cache.get(0)?.packet).toEqual(picturePacket(0));
});

test('a packet that came before is not new', () => {
  expect(cacheOf(1, 2).add(picturePacket(1), 0)).toBe(false);
});

test('a very late packet does not push out a recent one', () => {
  const cache = cacheOf(1 + CACHED_PACKETS, 1);

  expect(cache.get(1)).toBeNull();
  expect(cache.get(1 + CACHED_PACKETS)).not.toBeNull();
});

test('a viewer who has everything does not lag, however long the screen is still', () => {
  expect(cacheOf(1, 2).lagBehind(2, 60_000)).toBe(0);
});

test('a viewer lags by the age of the next packet that it needs', () => {
  expect(cacheOf(1, 2).lagBehind(1, 1700)).toBe(700);
});
