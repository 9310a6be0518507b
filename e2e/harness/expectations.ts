import type { Locator } from 'playwright-core';

// Each waits until it holds, and fails the journey at Playwright's time limit.

export function expectShown(locator: Locator): Promise<void> {
  return locator.waitFor({ state: 'visible' });
}

export function expectGone(locator: Locator): Promise<void> {
  return locator.first().waitFor({ state: 'hidden' });
}

/** Each weight is a font family of its own, so this also tells bold from regular. */
export function expectFont(locator: Locator, family: string): Promise<void> {
  return locator.waitForFunction(
    (element, wanted) => getComputedStyle(element).fontFamily === wanted,
    family,
  );
}
