/**
 * Reads and changes RTP headers in place (RFC 3550, section 5.1). This runs for every packet, where
 * werift-rtp's parser, which reads bits through strings, would be most of the relay's work.
 */
import { AUDIO_LEVEL_EXTENSION_ID } from './streams';

/** The level of digital silence, in dBov. */
export const SILENCE = -127;

const FIXED_HEADER_BYTES = 12;
const EXTENSION_HEADER_BYTES = 4;
const PADDING_BIT = 0x20;
const EXTENSION_BIT = 0x10;
const MARKER_BIT = 0x80;

export interface Numbering {
  sequence: number;
  timestamp: number;
  marker: boolean;
}

export function sequenceOf(packet: Buffer): number {
  return packet.readUInt16BE(2);
}

export function numberingOf(packet: Buffer): Numbering {
  const marker = (packet.readUInt8(1) & MARKER_BIT) !== 0;
  return { sequence: sequenceOf(packet), timestamp: packet.readUInt32BE(4), marker };
}

export function setNumbering(packet: Buffer, { sequence, timestamp, marker }: Numbering): void {
  packet.writeUInt8((packet.readUInt8(1) & ~MARKER_BIT) | (marker ? MARKER_BIT : 0), 1);
  packet.writeUInt16BE(sequence, 2);
  packet.writeUInt32BE(timestamp, 4);
}

export function ssrcOf(packet: Buffer): number {
  return packet.readUInt32BE(8);
}

export function setSsrc(packet: Buffer, ssrc: number): void {
  packet.writeUInt32BE(ssrc, 8);
}

export function wrapSequence(sequence: number): number {
  return sequence & 0xffff;
}

/** How many packets `later` is after `earlier`, across the wrap. Negative if it is before. */
export function sequenceDistance(earlier: number, later: number): number {
  return ((later - earlier) << 16) >> 16;
}

function extensionOffsetOf(packet: Buffer): number {
  return FIXED_HEADER_BYTES + (packet.readUInt8(0) & 0x0f) * 4;
}

function payloadOffsetOf(packet: Buffer): number {
  const offset = extensionOffsetOf(packet);
  if ((packet.readUInt8(0) & EXTENSION_BIT) === 0) return offset;
  return offset + EXTENSION_HEADER_BYTES + packet.readUInt16BE(offset + 2) * 4;
}

export function payloadOf(packet: Buffer): Buffer {
  const padding = packet.readUInt8(0) & PADDING_BIT ? packet.readUInt8(packet.length - 1) : 0;
  return packet.subarray(payloadOffsetOf(packet), packet.length - padding);
}

/** The level that the sender measured, in dBov (RFC 6464, in RFC 8285's one-byte form). */
export function audioLevelOf(packet: Buffer): number {
  const end = payloadOffsetOf(packet);
  let offset = extensionOffsetOf(packet) + EXTENSION_HEADER_BYTES;
  while (offset < end) {
    const head = packet.readUInt8(offset);
    if (head >> 4 === AUDIO_LEVEL_EXTENSION_ID) return -(packet.readUInt8(offset + 1) & 0x7f);
    offset += head === 0 ? 1 : 2 + (head & 0x0f);
  }
  return SILENCE;
}
