import type { Locator } from 'playwright-core';
import type { Phone } from '../harness/Phone';
import { expectGlimpseAfterTap } from './glimpses';
import { tab } from './navigation';

export async function searchFor(phone: Phone, query: string): Promise<void> {
  await tab(phone, 'Search').tap();
  await phone.labelled('Search messages').fill(query);
}

export function expectHighlightAfterTap(result: Locator, messageId: string): Promise<void> {
  return expectGlimpseAfterTap(result, `[data-testid="highlight-${messageId}"]`);
}
