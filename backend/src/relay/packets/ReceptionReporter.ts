import { RtcpReceiverInfo, RtcpRrPacket } from 'werift-rtp';
import { readFeedback } from './rtcp';
import { numberingOf, sequenceDistance, ssrcOf } from './rtp';
import { RELAY_SSRC } from './streams';

export const REPORT_INTERVAL = 1000;
const MAX_TOTAL_LOST = 0x7fffff;

/**
 * Writes the receiver reports for one incoming stream (RFC 3550, section 6.4). From them a sender
 * learns its loss and round trip, which set its bitrate and turn on Opus's error correction.
 */
export class ReceptionReporter {
  private ssrc: number | null = null;
  /** Sequence numbers here count on past the wrap. */
  private highestSequence = 0;
  private reportedSequence = 0;
  private receivedSinceReport = 0;
  private totalLost = 0;
  private transit = 0;
  private jitter = 0;
  private reportedAt = -Infinity;
  private senderReport: { shortNtpTime: number; receivedAt: number } | null = null;

  constructor(private readonly ticksPerMillisecond: number) {}

  noteRtp(packet: Buffer, now: number): void {
    const { sequence, timestamp } = numberingOf(packet);
    const transit = now * this.ticksPerMillisecond - timestamp;
    if (this.ssrc === null) {
      this.ssrc = ssrcOf(packet);
      this.highestSequence = this.reportedSequence = sequence - 1;
      this.transit = transit;
    }
    const step = sequenceDistance(this.highestSequence, sequence);
    // A resent packet stays counted as lost, or repairs would hide a congested link.
    if (step <= 0) return;
    this.highestSequence += step;
    this.receivedSinceReport += 1;
    this.jitter += (Math.abs((transit - this.transit) | 0) - this.jitter) / 16;
    this.transit = transit;
  }

  noteRtcp(packet: Buffer, now: number): void {
    for (const feedback of readFeedback(packet)) {
      if (feedback.type !== 'sender-report') continue;
      const shortNtpTime = Number(BigInt.asUintN(32, feedback.ntpTime >> 16n));
      this.senderReport = { shortNtpTime, receivedAt: now };
    }
  }

  /** The next report, if one is due and packets have come since the last. */
  takeReport(now: number): Buffer | null {
    const { ssrc, senderReport } = this;
    const expected = this.highestSequence - this.reportedSequence;
    if (ssrc === null || expected === 0 || now - this.reportedAt < REPORT_INTERVAL) return null;

    const lost = expected - this.receivedSinceReport;
    this.totalLost = Math.min(this.totalLost + lost, MAX_TOTAL_LOST);
    this.reportedSequence = this.highestSequence;
    this.receivedSinceReport = 0;
    this.reportedAt = now;

    const report = new RtcpReceiverInfo({
      ssrc,
      fractionLost: Math.floor((lost / expected) * 256),
      packetsLost: this.totalLost,
      highestSequence: this.highestSequence >>> 0,
      jitter: this.jitter >>> 0,
      lsr: senderReport?.shortNtpTime ?? 0,
      dlsr: senderReport ? (((now - senderReport.receivedAt) / 1000) * 0x10000) >>> 0 : 0,
    });
    return new RtcpRrPacket({ ssrc: RELAY_SSRC, reports: [report] }).serialize();
  }
}
