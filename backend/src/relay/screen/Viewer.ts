import { Vp8RtpPayload } from 'werift-rtp';
import type { Feedback } from '../packets/rtcp';
import { payloadOf } from '../packets/rtp';
import type { Peer } from '../peer';
import type { CachedPacket } from './PacketCache';
import type { Sharer } from './Sharer';
import { MAX_BITRATE, ViewerBitrate } from './ViewerBitrate';

/** The longest VP8 payload descriptor, and the frame header after it (RFC 7741, section 4). */
const VP8_HEADER_BYTES = 9;

/** Each keyframe costs everyone frames, so one viewer in trouble cannot keep asking for them. */
export const KEYFRAME_COOLDOWN = 5000;
/** A viewer asks again every 100 ms, while on a slow link the last copy is still in a queue. */
export const SLOW_RESEND_INTERVAL = 800;

function startsKeyframe(packet: Buffer): boolean {
  const payload = payloadOf(packet);
  return payload.length >= VP8_HEADER_BYTES && Vp8RtpPayload.deSerialize(payload).isKeyframe;
}

/** The outgoing side of a shared screen, for one viewer. */
export class Viewer {
  readonly bitrate = new ViewerBitrate();
  /** False until the first keyframe, since nothing before it can be decoded. */
  hasStarted = false;
  private readonly resentAt = new WeakMap<CachedPacket, number>();
  private keyframeGrantedAt = -Infinity;

  constructor(private readonly peer: Peer) {}

  forward(packet: Buffer): void {
    this.hasStarted ||= startsKeyframe(packet);
    if (this.hasStarted) this.peer.send(packet);
  }

  heed(feedback: Feedback, sharer: Sharer, now: number): void {
    if (feedback.type === 'keyframe-request') this.requestKeyframe(sharer, now);
    if (feedback.type === 'estimate') this.bitrate.noteEstimate(feedback.bitrate, now);
    if (feedback.type === 'missing') {
      for (const sequence of feedback.sequences) this.resend(sequence, sharer, now);
    }
    if (feedback.type === 'receiver-report') {
      const lag = sharer.cache.lagBehind(feedback.highestSequence, now);
      this.bitrate.noteReport({ lossRate: feedback.lossRate, lag }, now);
    }
  }

  /** A declined request is forgotten: repairs often make it needless, and if not it comes again. */
  private requestKeyframe(sharer: Sharer, now: number): void {
    if (now - this.keyframeGrantedAt < KEYFRAME_COOLDOWN) return;
    if (sharer.requestKeyframe(now)) this.keyframeGrantedAt = now;
  }

  private resend(sequence: number, sharer: Sharer, now: number): void {
    const cached = sharer.cache.get(sequence);
    if (!cached) return sharer.requestResend(sequence);
    const interval = this.bitrate.limit < MAX_BITRATE ? SLOW_RESEND_INTERVAL : 0;
    if (now - (this.resentAt.get(cached) ?? -Infinity) <= interval) return;
    this.resentAt.set(cached, now);
    this.peer.send(cached.packet);
  }
}
