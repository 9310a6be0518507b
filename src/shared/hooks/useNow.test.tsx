import { HOUR, MINUTE } from '@porchlight/contract';
import { act, renderHook } from '@testing-library/react-native';
import { createManualClock } from '../../../dev/standIns/manualClock';
import { createMemoryDevice } from '../../../dev/standIns/memoryDevice';
import { DeviceProvider } from '../device/Device';
import { useNow } from './useNow';

function renderNow(start = 0) {
  const clock = createManualClock(start);
  const device = createMemoryDevice({ clock });
  const { result } = renderHook(() => useNow(), {
    wrapper: ({ children }) => <DeviceProvider value={device}>{children}</DeviceProvider>,
  });
  return { clock, device, result };
}

describe('the time on a screen', () => {
  it('moves on each minute', () => {
    const { clock, result } = renderNow();
    act(() => clock.advance(2 * MINUTE));
    expect(result.current).toBe(2 * MINUTE);
  });

  it('moves on as the minute turns, whenever the screen opened', () => {
    const { clock, result } = renderNow(MINUTE - 1);
    act(() => clock.advance(1));
    expect(result.current).toBe(MINUTE);
  });

  it('catches up as soon as the app comes back', () => {
    const { clock, device, result } = renderNow();
    act(() => device.goToBackground());
    clock.shift(8 * HOUR);
    act(() => device.comeToForeground());
    expect(result.current).toBe(8 * HOUR);
  });
});
