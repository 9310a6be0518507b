import type { Locator } from 'playwright-core';
import type { Phone } from '../harness/Phone';

export function tab(phone: Phone, name: string): Locator {
  return phone.page.getByRole('tab', { name });
}

/** From Home, by the name on its row. */
export async function openConversation(phone: Phone, name: string): Promise<void> {
  await phone.text(name).tap();
  await phone.page.getByRole('heading', { name }).waitFor();
}

export async function goBack(phone: Phone): Promise<void> {
  await phone.button('Back').tap();
}
