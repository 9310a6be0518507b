import { join } from 'node:path';
import type { Browser, Locator } from 'playwright-core';
import { bundleForBrowser } from '../../dev/fromSource';
import type { Phone } from '../harness/Phone';

const PHONE_TOOLS = join(__dirname, '../../dev/testing/calls/page/phone.ts');

/** For a computer beside the phone. */
export function browserOf({ page }: Phone): Browser {
  const browser = page.context().browser();
  if (!browser) throw new Error('The phone has no browser.');
  return browser;
}

/** From now on, the phone's microphone hears this tone, in hertz. */
export async function singInto({ page }: Phone, tone: number): Promise<void> {
  await page.addScriptTag({ content: await bundleForBrowser(PHONE_TOOLS) });
  await page.evaluate((frequency) => window.phoneTools.sing(frequency), tone);
}

/** From Home to Voice Room, connected. The member sings a multiple of 100 Hz. */
export async function joinVoiceIn(phone: Phone, conversation: string, tone = 400): Promise<void> {
  await singInto(phone, tone);
  // A call that is going on has a card with the same name, above the list.
  await phone.text(conversation).last().tap();
  await phone.button('Back').waitFor();
  await phone.button(`Join voice in ${conversation}`).tap();
  await untilInCall(phone);
}

export async function untilInCall(phone: Phone): Promise<void> {
  await phone.button('Minimize').waitFor();
  await phone.text('Connecting…').first().waitFor({ state: 'hidden' });
  await phone.button('Leave').waitFor();
}

/** Someone in Voice Room, such as `participant(phone, 'Maya, Muted')`. */
export function participant({ page }: Phone, name: string): Locator {
  return page.getByRole('group', { name });
}

/** Waits until a phone that has joined plays exactly these tones, lowest first. */
export async function expectTones({ page }: Phone, tones: number[]): Promise<void> {
  await page.waitForFunction(
    (wanted) => window.phoneTools.playedTones().join() === wanted.join(),
    tones,
    { polling: 100 },
  );
}

/** Waits until this place shows the known 1080p screen, with its small text intact. */
export async function expectKnownScreen(place: Locator): Promise<void> {
  await place
    .locator('video')
    .waitForFunction(
      (video: HTMLVideoElement) => window.phoneTools.showsKnownScreen(video),
      undefined,
      { timeout: 90_000 },
    );
}

/** Tells the app that it is in the background. The browser itself keeps running it. */
export async function lock({ page }: Phone): Promise<void> {
  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}
