import { RtcpPacketConverter, RtcpSenderInfo, RtcpSrPacket, type RtcpRrPacket } from 'werift-rtp';
import { CLIENT_SSRC, soundPacket } from '../../../../dev/testing/calls/packets';
import { ReceptionReporter, REPORT_INTERVAL } from './ReceptionReporter';
import { PACKET_DURATION, OPUS_TICKS } from './streams';

let reporter: ReceptionReporter;

beforeEach(() => {
  reporter = new ReceptionReporter(OPUS_TICKS);
});

function receive(...sequences: number[]) {
  for (const sequence of sequences)
    reporter.noteRtp(soundPacket({ sequence }), sequence * PACKET_DURATION);
}

function reportAt(now: number) {
  const [packet] = RtcpPacketConverter.deSerialize(reporter.takeReport(now)!);
  return (packet as RtcpRrPacket).reports[0];
}

test('a steady stream is reported with no loss and no jitter', () => {
  receive(1, 2, 3);

  expect(reportAt(100)).toMatchObject({ ssrc: CLIENT_SSRC, fractionLost: 0, jitter: 0 });
});

test('a packet that had to be sent again is reported as lost', () => {
  receive(1, 2, 4, 3);

  expect(reportAt(100)).toMatchObject({ fractionLost: 256 / 4, packetsLost: 1 });
});

test("each report's loss rate covers only the time since the last", () => {
  receive(1, 4);
  reportAt(100);
  receive(5, 6);

  expect(reportAt(100 + REPORT_INTERVAL)).toMatchObject({ fractionLost: 0, packetsLost: 2 });
});

test('the highest sequence number counts on past the wrap', () => {
  receive(65_535, 0, 1);

  expect(reportAt(100)).toMatchObject({ highestSequence: 65_537, packetsLost: 0 });
});

test("a report echoes the sender's own, so that it can work out the round trip", () => {
  const counts = { rtpTimestamp: 0, packetCount: 0, octetCount: 0 };
  const senderInfo = new RtcpSenderInfo({ ntpTimestamp: 0x1111_2222_3333_4444n, ...counts });
  reporter.noteRtcp(new RtcpSrPacket({ ssrc: CLIENT_SSRC, senderInfo }).serialize(), 1000);
  receive(1);

  expect(reportAt(1500)).toMatchObject({ lsr: 0x2222_3333, dlsr: 65_536 / 2 });
});

test('no report follows another within the interval', () => {
  receive(1);
  reportAt(100);
  receive(2);

  expect(reporter.takeReport(200)).toBeNull();
});
