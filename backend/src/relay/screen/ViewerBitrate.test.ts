import { MAX_BITRATE, MIN_BITRATE, ViewerBitrate, type LinkReport } from './ViewerBitrate';

const CLEAR = { lossRate: 0.02, lag: 50 };
const LATE = { lossRate: 0, lag: 900 };
const LOSSY = { lossRate: 0.3, lag: 50 };
let bitrate: ViewerBitrate;

beforeEach(() => {
  bitrate = new ViewerBitrate();
});

function report(link: LinkReport, seconds: number, from = 0) {
  for (let second = 0; second < seconds; second += 1) {
    bitrate.noteReport(link, (from + second) * 1000);
  }
}

test('a low estimate limits nothing while packets arrive in time', () => {
  bitrate.noteEstimate(900_000, 0);
  bitrate.noteEstimate(400_000, 0);

  report(CLEAR, 1);

  expect(bitrate.limit).toBe(MAX_BITRATE);
});

test('on a congested link, an estimate that has fallen becomes the limit', () => {
  bitrate.noteEstimate(900_000, 0);
  bitrate.noteEstimate(600_000, 0);

  report(LATE, 1);

  expect(bitrate.limit).toBe(600_000);
});

test('an estimate that is still climbing is not believed', () => {
  bitrate.noteEstimate(300_000, 0);
  bitrate.noteEstimate(400_000, 0);

  report(LATE, 1);

  expect(bitrate.limit).toBe(1_750_000);
});

test('a burst of reports counts as one', () => {
  for (const now of [0, 20, 40]) bitrate.noteReport(LOSSY, now);

  expect(bitrate.limit).toBe(1_750_000);
});

test('lasting loss lowers the limit to its floor and no further', () => {
  report(LOSSY, 30);

  expect(bitrate.limit).toBe(MIN_BITRATE);
});

test('the limit recovers once the link is clear', () => {
  report(LOSSY, 30);

  report(CLEAR, 30, 30);

  expect(bitrate.limit).toBe(MAX_BITRATE);
});
