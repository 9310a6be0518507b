/** About a quiet room, to a phone's microphone. */
const SILENCE_DECIBELS = -50;

/** From 0 to 100. */
export function loudnessOf(decibels: number): number {
  return Math.round(100 * Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS)));
}

/** The same shape in `count` bars, each the mean of its stretch. */
export function resample(levels: number[], count: number): number[] {
  return Array.from({ length: count }, (_, bar) => {
    const start = Math.floor((bar * levels.length) / count);
    const end = Math.max(start + 1, Math.floor(((bar + 1) * levels.length) / count));
    const sum = levels.slice(start, end).reduce((total, level) => total + level, 0);
    return Math.round(sum / (end - start));
  });
}

/** For drawing: the loudest bar is full height, so that a quiet clip shows its shape too. */
export function barsOf(waveform: number[] | null, count: number): number[] {
  const bars = resample(waveform ?? [], count);
  const loudest = Math.max(1, ...bars);
  return bars.map((bar) => (100 * bar) / loudest);
}
