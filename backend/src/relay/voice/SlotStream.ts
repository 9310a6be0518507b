import { sequenceDistance, wrapSequence, type Numbering } from '../packets/rtp';
import { OPUS_TICKS, PACKET_DURATION } from '../packets/streams';
import type { Turn } from './SpeakerSlots';

/** Further out of order than this, a packet is too late to play, and SRTP may refuse to send it. */
const MAX_LATENESS = 100;

/**
 * Numbers what one listener receives in one slot, so that it reads as a single stream whoever
 * speaks. Within a turn, gaps and reordering are kept: the listener needs them to repair loss.
 */
export class SlotStream {
  private turn: Turn | null = null;
  private sequenceOffset = 0;
  private timestampOffset = 0;
  private packetsIntoTurn = 0;
  private newest = { sequence: 0, timestamp: 0, sentAt: 0 };

  /** Null for a packet that comes too late to have a place. */
  renumber(turn: Turn, source: Numbering, now: number): Numbering | null {
    const startsTurn = turn !== this.turn;
    if (startsTurn) this.begin(turn, source, now);

    const sequence = wrapSequence(source.sequence + this.sequenceOffset);
    const timestamp = (source.timestamp + this.timestampOffset) >>> 0;
    const step = sequenceDistance(this.newest.sequence, sequence);
    if (step > 0) {
      this.newest = { sequence, timestamp, sentAt: now };
      this.packetsIntoTurn += step;
    } else if (-step >= Math.min(this.packetsIntoTurn, MAX_LATENESS)) {
      return null;
    }
    return { sequence, timestamp, marker: source.marker || startsTurn };
  }

  private begin(turn: Turn, source: Numbering, now: number): void {
    // Timestamps follow real time, or the listener would take the pause for network delay.
    const packetsOfPause = Math.max(1, Math.round((now - this.newest.sentAt) / PACKET_DURATION));
    const timestamp = this.newest.timestamp + packetsOfPause * PACKET_DURATION * OPUS_TICKS;
    this.turn = turn;
    this.packetsIntoTurn = 0;
    this.sequenceOffset = this.newest.sequence + 1 - source.sequence;
    this.timestampOffset = timestamp - source.timestamp;
  }
}
