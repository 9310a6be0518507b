import type { Phone } from '../harness/Phone';
import { tab } from './navigation';

/** From any tab. */
export async function openSetting(phone: Phone, name: string): Promise<void> {
  await tab(phone, 'Settings').tap();
  await phone.button(name).tap();
}

export async function openHostAdmin(phone: Phone, segment: string): Promise<void> {
  await openSetting(phone, 'Host Admin');
  await tab(phone, segment).tap();
}

/** Picks from the menu of a room's or a member's row in Host Admin. */
export async function chooseAction(phone: Phone, name: string, action: string): Promise<void> {
  await phone.button(new RegExp(`^Actions for ${name}`)).tap();
  await phone.button(action).tap();
}

/** Waits until the phone has saved this text somewhere. */
export async function expectStored({ page }: Phone, text: string): Promise<void> {
  await page.waitForFunction((wanted) => JSON.stringify(sessionStorage).includes(wanted), text);
}

export async function expectNotStored({ page }: Phone, text: string): Promise<void> {
  await page.waitForFunction((gone) => !JSON.stringify(sessionStorage).includes(gone), text);
}
