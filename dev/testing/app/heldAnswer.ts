export interface HeldAnswer {
  /** Give this to `server.answer`. */
  respond: () => Promise<unknown>;
  release: (body: unknown) => void;
}

/** An answer that stays on its way until the test lets it arrive. */
export function heldAnswer(): HeldAnswer {
  let release: HeldAnswer['release'] = () => undefined;
  const released = new Promise((resolve) => (release = resolve));
  return { respond: () => released, release };
}
