import { RtcpReceiverInfo, RtcpRrPacket } from 'werift-rtp';
import { createRecordingPeer, picturePacket } from '../../../../dev/testing/calls/packets';
import { readFeedback, writeKeyframeRequest, writeMissing, type Feedback } from '../packets/rtcp';
import { sequenceOf, ssrcOf } from '../packets/rtp';
import { SCREEN_SSRC } from '../packets/streams';
import { ScreenForwarder } from './ScreenForwarder';
import { KEYFRAME_INTERVAL } from './Sharer';
import { KEYFRAME_COOLDOWN, SLOW_RESEND_INTERVAL } from './Viewer';
import { MAX_BITRATE } from './ViewerBitrate';

let forwarder: ScreenForwarder;
let sharer: ReturnType<typeof share>;

beforeEach(() => {
  forwarder = new ScreenForwarder();
  sharer = share();
});

function share() {
  const peer = createRecordingPeer();
  return { ...peer, ...forwarder.addSharer(peer) };
}

function watch() {
  const peer = createRecordingPeer();
  const onStreamEnded = jest.fn();
  return { ...peer, onStreamEnded, ...forwarder.addViewer(peer, onStreamEnded) };
}

function sendFrames(keyframe: number, ...deltas: number[]) {
  sharer.receive(picturePacket(keyframe, 'keyframe'), 0);
  for (const sequence of deltas) sharer.receive(picturePacket(sequence), 0);
}

function askedOfSharer(type: Feedback['type']) {
  return sharer.sent.flatMap(readFeedback).filter((feedback) => feedback.type === type);
}

function heavyLossReport() {
  const rest = { packetsLost: 9, highestSequence: 1, jitter: 0, lsr: 0, dlsr: 0 };
  const report = new RtcpReceiverInfo({ ssrc: SCREEN_SSRC, fractionLost: 128, ...rest });
  return new RtcpRrPacket({ reports: [report] }).serialize();
}

test("a viewer's stream begins with a keyframe", () => {
  const viewer = watch();

  sharer.receive(picturePacket(1), 0);
  sendFrames(2, 3);

  expect(viewer.sent.map(sequenceOf)).toEqual([2, 3]);
});

test('a viewer gets packets under the SSRC that it was offered', () => {
  const viewer = watch();

  sendFrames(1, 2);

  expect(viewer.sent.map(ssrcOf)).toEqual([SCREEN_SSRC, SCREEN_SSRC]);
});

test('eight viewers who arrive within a second cost one keyframe', () => {
  sendFrames(1);

  for (let count = 0; count < 8; count += 1) {
    watch();
    forwarder.tick(count * 100);
  }

  expect(askedOfSharer('keyframe-request')).toHaveLength(1);
});

test('the request for a keyframe is repeated until one comes', () => {
  sendFrames(1);
  watch();

  forwarder.tick(0);
  forwarder.tick(KEYFRAME_INTERVAL);
  sendFrames(2);
  forwarder.tick(2 * KEYFRAME_INTERVAL);

  expect(askedOfSharer('keyframe-request')).toHaveLength(2);
});

test('a viewer whose decoder is stuck gets a keyframe asked for', () => {
  const viewer = watch();
  sendFrames(1);

  viewer.receive(writeKeyframeRequest(SCREEN_SSRC), 5000);
  forwarder.tick(5000);

  expect(askedOfSharer('keyframe-request')).toHaveLength(1);
});

test('a viewer who keeps asking for keyframes gets one, and then waits', () => {
  const viewer = watch();
  sendFrames(1);

  for (let now = 0; now < KEYFRAME_COOLDOWN; now += 200) {
    viewer.receive(writeKeyframeRequest(SCREEN_SSRC), now);
  }

  expect(askedOfSharer('keyframe-request')).toHaveLength(1);
});

test('keyframes are further apart while a viewer is slow', () => {
  const slow = watch();
  sendFrames(1);
  slow.receive(heavyLossReport(), 0);
  watch();

  forwarder.tick(0);
  forwarder.tick(KEYFRAME_INTERVAL);

  expect(askedOfSharer('keyframe-request')).toHaveLength(1);
});

test('a slow viewer is not sent a packet again while the last copy is on its way', () => {
  const slow = watch();
  sendFrames(1, 2);
  slow.receive(heavyLossReport(), 0);

  slow.receive(writeMissing(SCREEN_SSRC, [1]), 0);
  slow.receive(writeMissing(SCREEN_SSRC, [1]), SLOW_RESEND_INTERVAL);

  expect(slow.sent.map(sequenceOf)).toEqual([1, 2, 1]);
});

test("one viewer's loss is repaired from the cache, for that viewer alone", () => {
  const [unlucky, other] = [watch(), watch()];
  sendFrames(1, 2, 3);

  unlucky.receive(writeMissing(SCREEN_SSRC, [2]), 0);
  forwarder.tick(0);

  expect(unlucky.sent.map(sequenceOf)).toEqual([1, 2, 3, 2]);
  expect(other.sent.map(sequenceOf)).toEqual([1, 2, 3]);
  expect(askedOfSharer('missing')).toEqual([]);
});

test('a packet that never reached the relay is asked of the sharer once', () => {
  const viewers = [watch(), watch()];
  sendFrames(1, 3);

  for (const viewer of viewers) viewer.receive(writeMissing(SCREEN_SSRC, [2]), 0);
  forwarder.tick(0);

  expect(askedOfSharer('missing')).toEqual([{ type: 'missing', sequences: [2] }]);
});

test('the slowest viewer limits the sharer, until it leaves', () => {
  const [slow] = [watch(), watch()];
  sendFrames(1);

  slow.receive(heavyLossReport(), 0);
  forwarder.tick(0);
  slow.detach();
  sendFrames(2);
  forwarder.tick(1000);

  expect(askedOfSharer('estimate')).toMatchObject([
    { bitrate: 1_750_000 },
    { bitrate: MAX_BITRATE },
  ]);
});

test("viewers are told when the sharer's stream ends", () => {
  const viewer = watch();

  sharer.detach();

  expect(viewer.onStreamEnded).toHaveBeenCalledTimes(1);
});
