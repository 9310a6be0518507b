import {
  GenericNack,
  PictureLossIndication,
  ReceiverEstimatedMaxBitrate,
  RtcpPacketConverter,
  RtcpPayloadSpecificFeedback,
  RtcpRrPacket,
  RtcpSrPacket,
  RtcpTransportLayerFeedback,
  type RtcpPacket,
} from 'werift-rtp';
import { wrapSequence } from './rtp';
import { RELAY_SSRC } from './streams';

const REMB_MANTISSA_BITS = 18;

/** What a client can tell the relay over RTCP. */
export type Feedback =
  | { type: 'sender-report'; ntpTime: bigint }
  | { type: 'receiver-report'; lossRate: number; highestSequence: number }
  | { type: 'missing'; sequences: number[] }
  | { type: 'keyframe-request' }
  | { type: 'estimate'; bitrate: number };

/** werift-rtp reads a NACK to the end of its buffer, so each part gets a buffer of its own. */
function splitCompound(compound: Buffer): Buffer[] {
  const parts: Buffer[] = [];
  for (let offset = 0; offset < compound.length;) {
    const end = offset + (compound.readUInt16BE(offset + 2) + 1) * 4;
    parts.push(compound.subarray(offset, end));
    offset = end;
  }
  return parts;
}

function toFeedback(packet: RtcpPacket): Feedback[] {
  if (packet instanceof RtcpSrPacket) {
    return [{ type: 'sender-report', ntpTime: packet.senderInfo.ntpTimestamp }];
  }
  if (packet instanceof RtcpRrPacket) {
    return packet.reports.map((report) => ({
      type: 'receiver-report',
      lossRate: report.fractionLost / 256,
      highestSequence: wrapSequence(report.highestSequence),
    }));
  }
  const feedback = 'feedback' in packet ? packet.feedback : null;
  if (feedback instanceof GenericNack) {
    return [{ type: 'missing', sequences: feedback.lost.map(wrapSequence) }];
  }
  if (feedback instanceof ReceiverEstimatedMaxBitrate) {
    return [{ type: 'estimate', bitrate: Number(feedback.bitrate) }];
  }
  return feedback instanceof PictureLossIndication ? [{ type: 'keyframe-request' }] : [];
}

export function readFeedback(compound: Buffer): Feedback[] {
  return splitCompound(compound)
    .flatMap((part) => RtcpPacketConverter.deSerialize(part))
    .flatMap(toFeedback);
}

/** A PLI. */
export function writeKeyframeRequest(mediaSsrc: number): Buffer {
  const feedback = new PictureLossIndication({ senderSsrc: RELAY_SSRC, mediaSsrc });
  return new RtcpPayloadSpecificFeedback({ feedback }).serialize();
}

/** A NACK. */
export function writeMissing(mediaSourceSsrc: number, lost: number[]): Buffer {
  const feedback = new GenericNack({ senderSsrc: RELAY_SSRC, mediaSourceSsrc, lost });
  return new RtcpTransportLayerFeedback({ feedback }).serialize();
}

/** A REMB, which a sender takes as the most that it may send, in bits a second. */
export function writeEstimate(mediaSsrc: number, bitrate: number): Buffer {
  const exponent = Math.max(0, 32 - Math.clz32(bitrate) - REMB_MANTISSA_BITS);
  const feedback = new ReceiverEstimatedMaxBitrate({
    senderSsrc: RELAY_SSRC,
    mediaSsrc: 0,
    ssrcNum: 1,
    ssrcFeedbacks: [mediaSsrc],
    brExp: exponent,
    brMantissa: bitrate >>> exponent,
  });
  return new RtcpPayloadSpecificFeedback({ feedback }).serialize();
}
