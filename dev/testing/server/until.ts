import { setImmediate } from 'node:timers/promises';

const PATIENCE = 60_000;

/** Lets other work run until the condition holds. For what the server does with no event to await. */
export async function until(holds: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + PATIENCE;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`This never came true: ${holds.toString()}`);
    await setImmediate();
  }
}
