import type { Locator } from 'playwright-core';
import type { NotificationSystem } from '../../dev/standIns/memoryNotifications';
import type { Phone } from '../harness/Phone';
import { tab } from './navigation';

/** From its next start, the phone has this permission and these abilities. */
export async function setNotificationSystem(
  phone: Phone,
  system: NotificationSystem,
): Promise<void> {
  await phone.page.addInitScript(`window.notificationSystem = ${JSON.stringify(system)}`);
}

export function switchNamed(phone: Phone, name: string, checked?: boolean): Locator {
  return phone.page.getByRole('switch', { name, checked });
}

/** From any tab. */
export async function openNotifications(phone: Phone): Promise<void> {
  await tab(phone, 'Settings').tap();
  await phone.button(/^Notifications/).tap();
  await switchNamed(phone, 'Allow notifications').waitFor();
}

export async function setForeground(phone: Phone, isForeground: boolean): Promise<void> {
  await phone.page.evaluate((isHidden) => {
    Object.defineProperty(document, 'hidden', { value: isHidden, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, !isForeground);
}

/** Waits until the phone shows exactly these, oldest first, as in "Maya: Mentioned you". */
export async function expectNotifications(phone: Phone, expected: string[]): Promise<void> {
  await phone.page.waitForFunction(
    (wanted) =>
      window.notifier.shown.map((shown) => `${shown.title}: ${shown.body}`).join() === wanted,
    expected.join(),
  );
}

/** Presses the newest notification, or its button with this title. */
export function pressNotification(phone: Phone, buttonTitle?: string): Promise<void> {
  return phone.page.evaluate((title) => {
    const newest = window.notifier.shown.at(-1);
    if (!newest) throw new Error('The phone shows no notification.');
    const button = newest.buttons?.find((candidate) => candidate.title === title);
    return window.notifier.press(newest.id, button?.id);
  }, buttonTitle);
}
