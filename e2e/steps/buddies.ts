import type { Locator } from 'playwright-core';
import type { Phone } from '../harness/Phone';
import { tab } from './navigation';

/** A row on the Buddies tab, in any group unless one is named. */
export function buddyRow(phone: Phone, name: string, group = ''): Locator {
  return phone.button(new RegExp(`^${name}, ${group || '(In voice|Around|Away|Offline)'}`));
}

/** From any tab. */
export async function openProfile(phone: Phone, name: string): Promise<void> {
  await tab(phone, 'Buddies').tap();
  await buddyRow(phone, name).tap();
  await phone.button('Knock').waitFor();
}

/** From any tab. */
export async function openMyStatus(phone: Phone): Promise<void> {
  await tab(phone, 'Buddies').tap();
  await phone.button(/^My status/).tap();
  await phone.button('Save').waitFor();
}

/** From Home. It stops short of opening the DM. */
export async function pickBuddies(phone: Phone, ...names: string[]): Promise<void> {
  await phone.button('New message').tap();
  for (const name of names) await phone.page.getByRole('checkbox', { name }).tap();
}
