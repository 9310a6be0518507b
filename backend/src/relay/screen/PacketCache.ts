import { sequenceDistance, sequenceOf, wrapSequence } from '../packets/rtp';

/** Two seconds at the highest bitrate, and within the 1,024 packets that SRTP will send again. */
export const CACHED_PACKETS = 512;

export interface CachedPacket {
  packet: Buffer;
  receivedAt: number;
}

/** The screen's latest packets, from which the relay repairs a viewer's losses by itself. */
export class PacketCache {
  private readonly ring = new Array<CachedPacket | undefined>(CACHED_PACKETS);
  private newest: number | null = null;

  /** False for a packet that came before, or that is too old to keep. */
  add(packet: Buffer, now: number): boolean {
    const sequence = sequenceOf(packet);
    if (this.newest === null || sequenceDistance(this.newest, sequence) > 0) this.newest = sequence;
    else if (!this.lacks(sequence)) return false;
    this.ring[sequence % CACHED_PACKETS] = { packet, receivedAt: now };
    return true;
  }

  get(sequence: number): CachedPacket | null {
    const cached = this.ring[sequence % CACHED_PACKETS];
    return cached && this.spans(sequence) && sequenceOf(cached.packet) === sequence ? cached : null;
  }

  /** Whether this packet is recent, and never reached the relay. */
  lacks(sequence: number): boolean {
    return this.spans(sequence) && this.get(sequence) === null;
  }

  /** How long ago the relay had the packet after this one. Infinite if that has left the cache. */
  lagBehind(sequence: number, now: number): number {
    if (sequence === this.newest) return 0;
    const next = wrapSequence(sequence + 1);
    return this.spans(next) ? now - (this.get(next)?.receivedAt ?? now) : Infinity;
  }

  private spans(sequence: number): boolean {
    if (this.newest === null) return false;
    const age = sequenceDistance(sequence, this.newest);
    return age >= 0 && age < CACHED_PACKETS;
  }
}
