import type { Locator } from 'playwright-core';
import type { Phone } from './Phone';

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

/** No count such as "3" or "9+" stands on the screen, and no dot. */
export async function expectNoBadges(phone: Phone): Promise<void> {
  expect(await phone.text(/^\(?\d+\+?\)?$/).allTextContents()).toEqual([]);
  expect(await phone.page.locator('#root div').evaluateAll(findDots)).toEqual([]);
}

/** Runs in the page. A dot is a small, square, filled box with round corners. */
function findDots(elements: Element[]): string[] {
  const dots = elements.filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    const { backgroundColor, borderRadius } = getComputedStyle(element);
    const isSmallSquare = width > 0 && width <= 20 && width === height;
    return isSmallSquare && borderRadius !== '0px' && backgroundColor !== 'rgba(0, 0, 0, 0)';
  });
  return dots.map((dot) => dot.outerHTML);
}
