import { RtpHeader, RtpPacket, serializeAudioLevelIndication } from 'werift-rtp';
import { AUDIO_LEVEL_EXTENSION_ID } from '../../../backend/src/relay/packets/streams';
import type { Peer } from '../../../backend/src/relay/peer';

export const CLIENT_SSRC = 7;

interface SoundFields {
  sequence?: number;
  /** In dBov. */
  level?: number;
  payload?: string;
}

/** One of a microphone's 40 ms packets. */
export function soundPacket({ sequence = 1, level = -20, payload = 'opus' }: SoundFields): Buffer {
  const header = new RtpHeader({
    ssrc: CLIENT_SSRC,
    payloadType: 111,
    sequenceNumber: sequence,
    timestamp: sequence * 1920,
    extensions: [{ id: AUDIO_LEVEL_EXTENSION_ID, payload: serializeAudioLevelIndication(-level) }],
  });
  return new RtpPacket(header, Buffer.from(payload)).serialize();
}

/** The first packet of a VP8 frame. */
export function picturePacket(sequence: number, kind: 'keyframe' | 'delta' = 'delta'): Buffer {
  const header = new RtpHeader({ ssrc: CLIENT_SSRC, payloadType: 96, sequenceNumber: sequence });
  const startOfPartition = 0x10;
  const head = Buffer.from([startOfPartition, kind === 'keyframe' ? 0 : 1]);
  return new RtpPacket(header, Buffer.concat([head, Buffer.alloc(10)])).serialize();
}

export interface RecordingPeer extends Peer {
  sent: Buffer[];
}

export function createRecordingPeer(): RecordingPeer {
  const sent: Buffer[] = [];
  return { sent, send: (packet) => sent.push(Buffer.from(packet)) };
}
