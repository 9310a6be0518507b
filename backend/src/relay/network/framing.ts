/** RFC 4571: on a TCP stream, each packet follows its length. */
const LENGTH_BYTES = 2;

export function frame(packet: Buffer): Buffer {
  const framed = Buffer.allocUnsafe(LENGTH_BYTES + packet.length);
  framed.writeUInt16BE(packet.length);
  packet.copy(framed, LENGTH_BYTES);
  return framed;
}

/** Makes a function that takes a stream's chunks, however they were cut, and finds its packets. */
export function createUnframer(onPacket: (packet: Buffer) => void): (chunk: Buffer) => void {
  let unread = Buffer.alloc(0);
  return (chunk) => {
    unread = Buffer.concat([unread, chunk]);
    while (unread.length >= LENGTH_BYTES) {
      const end = LENGTH_BYTES + unread.readUInt16BE();
      if (unread.length < end) return;
      onPacket(unread.subarray(LENGTH_BYTES, end));
      unread = unread.subarray(end);
    }
  };
}
