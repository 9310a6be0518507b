import { SECOND } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import type { TestPhone } from './TestPhone';

export interface Waits {
  /** Resolves once the app has begun a wait of this length. Each wait counts once. */
  expectBegun: (seconds: number) => Promise<void>;
  /** The same for each length in turn, moving the clock to the end of each. */
  expectAndPass: (...lengths: number[]) => Promise<void>;
}

/** Follows the timers that the app sets on the phone's clock from now on. */
export function watchWaits(phone: TestPhone): Waits {
  const { clock } = phone.device;
  const { after } = clock;
  const begun: number[] = [];
  clock.after = (delay, callback) => {
    begun.push(delay / SECOND);
    return after(delay, callback);
  };

  async function expectBegun(seconds: number): Promise<void> {
    await waitFor(() => expect(begun).toContain(seconds), { interval: 5 });
    begun.splice(0, begun.indexOf(seconds) + 1);
  }

  async function expectAndPass(...lengths: number[]): Promise<void> {
    for (const seconds of lengths) {
      await expectBegun(seconds);
      await phone.advance(seconds * SECOND);
    }
  }

  return { expectBegun, expectAndPass };
}
