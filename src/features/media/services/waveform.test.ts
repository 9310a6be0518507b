import { barsOf, loudnessOf, resample } from './waveform';

it('turns decibels into a loudness from 0 to 100', () => {
  expect([-Infinity, -160, -25, 0, 3].map(loudnessOf)).toEqual([0, 0, 50, 100, 100]);
});

it('keeps a clip’s shape in fewer bars', () => {
  expect(resample([0, 20, 100, 80], 2)).toEqual([10, 90]);
});

it('keeps a clip’s shape in more bars', () => {
  expect(resample([10, 90], 4)).toEqual([10, 10, 90, 90]);
});

it('draws a quiet clip at full height', () => {
  expect(barsOf([5, 20], 2)).toEqual([25, 100]);
});

it('draws a clip with no waveform flat', () => {
  expect(barsOf(null, 3)).toEqual([0, 0, 0]);
});
