import { isRtcp } from 'werift-rtp';
import { ReceptionReporter } from '../packets/ReceptionReporter';
import { writeEstimate, writeKeyframeRequest, writeMissing } from '../packets/rtcp';
import { setSsrc, ssrcOf } from '../packets/rtp';
import { SCREEN_SSRC, VIDEO_TICKS } from '../packets/streams';
import type { Peer } from '../peer';
import { PacketCache } from './PacketCache';

/** A keyframe of a large screen takes most of a second's bitrate, so requests share one. */
export const KEYFRAME_INTERVAL = 1000;

/** The incoming side of a shared screen. It speaks to the sharer for all the viewers at once. */
export class Sharer {
  readonly cache = new PacketCache();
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

  requestKeyframe(now: number): void {
    if (this.ssrc === null || now - this.keyframeRequestedAt < KEYFRAME_INTERVAL) return;
    this.keyframeRequestedAt = now;
    this.peer.send(writeKeyframeRequest(this.ssrc));
  }

  /** Every viewer misses what the relay missed, so their requests wait for `sendFeedback`. */
  requestResend(sequence: number): void {
    this.missing.add(sequence);
  }

  sendFeedback(bitrateLimit: number, now: number): void {
    if (this.ssrc === null) return;
    const missing = [...this.missing].filter((sequence) => this.cache.lacks(sequence));
    this.missing.clear();
    if (missing.length > 0) this.peer.send(writeMissing(this.ssrc, missing));

    const report = this.reporter.takeReport(now);
    if (report) this.peer.send(Buffer.concat([report, writeEstimate(this.ssrc, bitrateLimit)]));
  }
}
