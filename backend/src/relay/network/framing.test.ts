import fc from 'fast-check';
import { createUnframer, frame } from './framing';

test('packets come out whole, wherever the stream was cut', () => {
  const anyPacket = fc.uint8Array({ maxLength: 600 }).map((bytes) => Buffer.from(bytes));

  fc.assert(
    fc.property(fc.array(anyPacket), fc.integer({ min: 1, max: 40 }), (packets, chunkSize) => {
      const stream = Buffer.concat(packets.map(frame));
      const found: Buffer[] = [];
      const unframe = createUnframer((packet) => found.push(packet));

      for (let start = 0; start < stream.length; start += chunkSize) {
        unframe(stream.subarray(start, start + chunkSize));
      }

      expect(found).toEqual(packets);
    }),
  );
});
