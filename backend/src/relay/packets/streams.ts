/** The numbers that the relay's offers fix, and that its forwarders therefore rely on. */

/** The relay itself, as the sender of reports and requests. */
export const RELAY_SSRC = 100;
export const SCREEN_SSRC = 200;

export const VOICE_SLOT_COUNT = 4;
const FIRST_SLOT_SSRC = 300;

export function ssrcOfSlot(slot: number): number {
  return FIRST_SLOT_SSRC + slot;
}

export const AUDIO_LEVEL_EXTENSION_ID = 1;

/**
 * Milliseconds of sound in a packet. The relay's work and a phone's overhead go by the packet, so
 * twice the usual 20 cuts both, for 20 ms more delay.
 */
export const PACKET_DURATION = 40;

/** RTP timestamp units in a millisecond. */
export const OPUS_TICKS = 48;
export const VIDEO_TICKS = 90;
