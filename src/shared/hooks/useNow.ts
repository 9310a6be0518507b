import { MINUTE, type Cancel } from '@porchlight/contract';
import { useEffect, useState } from 'react';
import { useDevice } from '../device/Device';

/** The time in milliseconds, kept fresh so that "Today" rolls over. Call it once a screen. */
export function useNow(refreshEvery: number = MINUTE): number {
  const { clock, lifecycle } = useDevice();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    // Ticks fall on round times, so that midnight is never noticed late.
    function scheduleTick(): Cancel {
      return clock.after(refreshEvery - (clock.now() % refreshEvery), () => {
        setNow(clock.now());
        cancelTick = scheduleTick();
      });
    }
    let cancelTick = scheduleTick();
    return () => cancelTick();
  }, [clock, refreshEvery]);

  // Timers stand still in the background, so coming back reads the clock at once.
  useEffect(() => lifecycle.onChange(() => setNow(clock.now())), [clock, lifecycle]);

  return now;
}
