import { readFeedback, writeEstimate, writeKeyframeRequest, writeMissing } from './rtcp';

test('each part of a compound packet is read apart from the next', () => {
  const compound = Buffer.concat([
    writeMissing(7, [10, 12]),
    writeEstimate(7, 2_500_000),
    writeKeyframeRequest(7),
  ]);

  expect(readFeedback(compound)).toEqual([
    { type: 'missing', sequences: [10, 12] },
    { type: 'estimate', bitrate: 2_500_000 },
    { type: 'keyframe-request' },
  ]);
});

test('a run of missing packets wraps with the sequence numbers', () => {
  expect(readFeedback(writeMissing(7, [65_535, 65_536]))).toEqual([
    { type: 'missing', sequences: [65_535, 0] },
  ]);
});
