import { Vp8RtpPayload } from 'werift-rtp';
import type { Feedback } from '../packets/rtcp';
import { payloadOf } from '../packets/rtp';
import type { Peer } from '../peer';
import type { Sharer } from './Sharer';
import { ViewerBitrate } from './ViewerBitrate';

/** The longest VP8 payload descriptor, and the frame header after it (RFC 7741, section 4). */
const VP8_HEADER_BYTES = 9;

function startsKeyframe(packet: Buffer): boolean {
  const payload = payloadOf(packet);
  return payload.length >= VP8_HEADER_BYTES && Vp8RtpPayload.deSerialize(payload).isKeyframe;
}

/** The outgoing side of a shared screen, for one viewer. */
export class Viewer {
  readonly bitrate = new ViewerBitrate();
  needsKeyframe = true;
  /** False until the first keyframe, since nothing before it can be decoded. */
  private hasStarted = false;

  constructor(private readonly peer: Peer) {}

  forward(packet: Buffer): void {
    if (this.needsKeyframe && startsKeyframe(packet)) {
      this.needsKeyframe = false;
      this.hasStarted = true;
    }
    if (this.hasStarted) this.peer.send(packet);
  }

  heed(feedback: Feedback, sharer: Sharer, now: number): void {
    if (feedback.type === 'keyframe-request') this.needsKeyframe = true;
    if (feedback.type === 'missing') this.resend(feedback.sequences, sharer);
    if (feedback.type === 'estimate') this.bitrate.noteEstimate(feedback.bitrate, now);
    if (feedback.type === 'receiver-report') {
      const lag = sharer.cache.lagBehind(feedback.highestSequence, now);
      this.bitrate.noteReport({ lossRate: feedback.lossRate, lag }, now);
    }
  }

  private resend(sequences: number[], sharer: Sharer): void {
    for (const sequence of new Set(sequences)) {
      const cached = sharer.cache.get(sequence);
      if (cached) this.peer.send(cached.packet);
      else sharer.requestResend(sequence);
    }
  }
}
