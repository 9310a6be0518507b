import type { Locator } from 'playwright-core';

/** For what shows only for a moment. A slow machine could miss it, so the page itself watches. */
export async function expectGlimpseAfterTap(target: Locator, selector: string): Promise<void> {
  const page = target.page();
  const watch = await page.evaluateHandle((wanted) => {
    const state = { wasShown: false };
    new MutationObserver(() => {
      state.wasShown ||= document.querySelector(wanted) !== null;
    }).observe(document.body, { attributes: true, childList: true, subtree: true });
    return state;
  }, selector);
  await target.tap();
  await page.waitForFunction(({ wasShown }) => wasShown, watch);
}
