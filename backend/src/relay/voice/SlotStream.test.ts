import { SlotStream } from './SlotStream';
import type { Turn } from './SpeakerSlots';
import { SpeechDetector } from './SpeechDetector';

const maya: Turn = { slot: 0, speaker: new SpeechDetector() };
const theo: Turn = { slot: 0, speaker: new SpeechDetector() };
let stream: SlotStream;

beforeEach(() => {
  stream = new SlotStream();
});

function pass(turn: Turn, sequence: number, now = 0) {
  return stream.renumber(turn, { sequence, timestamp: sequence * 1920, marker: false }, now);
}

test("a new speaker's packets follow on from the last speaker's", () => {
  const last = pass(maya, 5000)!;

  expect(pass(theo, 17, 40)).toEqual({
    sequence: last.sequence + 1,
    timestamp: last.timestamp + 1920,
    marker: true,
  });
});

test('a pause between speakers shows in the timestamps', () => {
  const last = pass(maya, 5000)!;

  expect(pass(theo, 17, 3000)?.timestamp).toBe(last.timestamp + 3 * 48_000);
});

test('loss and reordering within a turn are passed on', () => {
  const sequences = [10, 13, 12].map((sequence) => pass(maya, sequence)?.sequence);

  expect(sequences).toEqual([1, 4, 3]);
});

test("a straggler from before the turn does not take the last speaker's number", () => {
  pass(maya, 10);
  pass(theo, 50);

  expect(pass(theo, 49)).toBeNull();
});

test('a turn goes on past the wrap of both sequences', () => {
  const sequences = Array.from(
    { length: 70_000 },
    (_, count) => pass(maya, (60_000 + count) % 65_536)?.sequence,
  );

  expect(sequences.findIndex((sequence, count) => sequence !== (count + 1) % 65_536)).toBe(-1);
});
