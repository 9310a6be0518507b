import { isRtcp } from 'werift-rtp';
import { ReceptionReporter } from '../packets/ReceptionReporter';
import { writeEstimate, writeKeyframeRequest, writeMissing } from '../packets/rtcp';
import { setSsrc, ssrcOf } from '../packets/rtp';
import { SCREEN_SSRC, VIDEO_TICKS } from '../packets/streams';
import type { Peer } from '../peer';
import { PacketCache } from './PacketCache';
import { MAX_BITRATE } from './ViewerBitrate';

/** How long a keyframe of a large screen takes at the highest bitrate. */
export const KEYFRAME_INTERVAL = 1000;

/** The incoming side of a shared screen. It speaks to the sharer for all the viewers at once. */
export class Sharer {
  readonly cache = new PacketCache();
  bitrateLimit = MAX_BITRATE;
  private readonly reporter = new ReceptionReporter(VIDEO_TICKS);
  private readonly missing = new Set<number>();
  private ssrc: number | null = null;
  private keyframeRequestedAt = -Infinity;

  constructor(private readonly peer: Peer) {}

  /** True if this is a new packet of the picture. It is then ready to be sent to viewers. */
  accept(packet: Buffer, now: number): boolean {
    if (isRtcp(packet)) {
      this.reporter.noteRtcp(packet, now);
      return false;
    }
    this.ssrc = ssrcOf(packet);
    this.reporter.noteRtp(packet, now);
    setSsrc(packet, SCREEN_SSRC);
    return this.cache.add(packet, now);
  }

  /** Declines while the last keyframe may still be on its way, as another would only bury it. */
  requestKeyframe(now: number): boolean {
    const interval = (KEYFRAME_INTERVAL * MAX_BITRATE) / this.bitrateLimit;
    if (this.ssrc === null || now - this.keyframeRequestedAt < interval) return false;
    this.keyframeRequestedAt = now;
    this.peer.send(writeKeyframeRequest(this.ssrc));
    return true;
  }

  /** Every viewer misses what the relay missed, so their requests wait for `sendFeedback`. */
  requestResend(sequence: number): void {
    this.missing.add(sequence);
  }

  sendFeedback(now: number): void {
    if (this.ssrc === null) return;
    const missing = [...this.missing].filter((sequence) => this.cache.lacks(sequence));
    this.missing.clear();
    if (missing.length > 0) this.peer.send(writeMissing(this.ssrc, missing));

    const report = this.reporter.takeReport(now);
    if (!report) return;
    this.peer.send(Buffer.concat([report, writeEstimate(this.ssrc, this.bitrateLimit)]));
  }
}
