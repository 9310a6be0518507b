import type { Locator } from 'playwright-core';
import type { Phone } from '../harness/Phone';

export async function send(phone: Phone, body: string): Promise<void> {
  await phone.labelled('Message').fill(body);
  await phone.button('Send').tap();
}

export async function openMessageActions(phone: Phone, body: string): Promise<void> {
  await phone.longPress(phone.text(body), phone.button('Copy text'));
}

export async function react(phone: Phone, body: string, emoji: string): Promise<void> {
  await openMessageActions(phone, body);
  await phone.button(`React with ${emoji}`).tap();
}

/** The chip under a message. */
export function reaction(phone: Phone, emoji: string, count: number): Locator {
  return phone.button(new RegExp(`^${emoji}, ${count} `));
}
