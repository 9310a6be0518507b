import type { Locator } from 'playwright-core';
import type { Phone } from '../harness/Phone';
import { tab } from './navigation';

export async function searchFor(phone: Phone, query: string): Promise<void> {
  await tab(phone, 'Search').tap();
  await phone.labelled('Search messages').fill(query);
}

/** The highlight soon fades, and a slow machine could miss it, so the page itself watches for it. */
export async function expectHighlightAfterTap(result: Locator, messageId: string): Promise<void> {
  const page = result.page();
  const watch = await page.evaluateHandle((selector) => {
    const state = { wasShown: false };
    new MutationObserver(() => {
      state.wasShown ||= document.querySelector(selector) !== null;
    }).observe(document.body, { childList: true, subtree: true });
    return state;
  }, `[data-testid="highlight-${messageId}"]`);
  await result.tap();
  await page.waitForFunction(({ wasShown }) => wasShown, watch);
}
