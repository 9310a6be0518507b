import { SpeakerSlots } from './SpeakerSlots';
import { SpeechDetector } from './SpeechDetector';

const NOW = 10_000;
let slots: SpeakerSlots;

beforeEach(() => {
  slots = new SpeakerSlots();
});

function voice(level: number, heardAt = NOW) {
  const speaker = new SpeechDetector();
  for (let packet = 0; packet < 100; packet += 1) speaker.hear(level, heardAt);
  return speaker;
}

function seat(...speakers: SpeechDetector[]) {
  return speakers.map((speaker) => slots.claim(speaker, NOW)?.slot);
}

test('while slots are free, even a whisper gets one', () => {
  expect(seat(voice(-20), voice(-70))).toEqual([0, 1]);
});

test('a speaker takes the slot of whoever has been silent longest', () => {
  seat(voice(-20), voice(-20, 9000), voice(-20, 2000), voice(-20));

  expect(seat(voice(-30))).toEqual([2]);
});

test('someone who is not speaking takes no slot from anyone', () => {
  seat(voice(-90), voice(-90), voice(-90), voice(-90));

  expect(slots.claim(voice(-60), NOW)).toBeNull();
});

test('a fifth voice does not cut off four that are about as loud', () => {
  seat(voice(-24), voice(-24), voice(-24), voice(-24));

  expect(slots.claim(voice(-20), NOW)).toBeNull();
});

test('a voice gets through four noisy rooms, in place of the quietest', () => {
  seat(voice(-40), voice(-43), voice(-40), voice(-40));

  expect(seat(voice(-20))).toEqual([1]);
});

test('the slot of someone who left is free again', () => {
  const leaver = voice(-20);
  seat(voice(-20), voice(-20), voice(-20), leaver);

  slots.release(leaver);

  expect(seat(voice(-70))).toEqual([3]);
});
