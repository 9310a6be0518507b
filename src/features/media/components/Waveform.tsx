import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const HEIGHT = 24;
const LOWEST_BAR = 4;

interface WaveformProps {
  /** Each from 0 to 100. */
  bars: number[];
  /** The share of the bars that is lit. */
  played?: number;
}

/** Spreads its bars over the width that it is given. */
export function Waveform({ bars, played = 1 }: WaveformProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-px" style={{ height: HEIGHT }}>
      {bars.map((bar, index) => (
        <View
          key={index}
          className={clsx(
            'w-[3px] shrink rounded-full',
            index < played * bars.length ? 'bg-action' : 'bg-idle',
          )}
          style={{ height: Math.max(LOWEST_BAR, (HEIGHT * bar) / 100) }}
        />
      ))}
    </View>
  );
}
